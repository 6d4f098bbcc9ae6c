import {
  type DrawingDefaults,
  formatMagnitude,
  formatStationDistance,
  METERS_PER_FOOT,
  MM_PER_INCH,
  type UnitSystem,
} from '@levelmark/core';
import { round, uniq } from 'es-toolkit';

interface SelectOption {
  value: string;
  label: string;
}

const GRID_SPACINGS_M: Record<UnitSystem, number[]> = {
  imperial: [2, 3, 4, 5, 6, 8, 9].map((feet) => feet * METERS_PER_FOOT),
  metric: [0.5, 0.75, 1, 1.5, 2, 2.5, 3],
};
const CONTOUR_INTERVALS_MM: Record<UnitSystem, number[]> = {
  imperial: [0.1, 0.2, 0.5, 1].map((inches) => inches * MM_PER_INCH),
  metric: [2, 5, 10, 25],
};
const DECIMAL_COUNT = 6;

export function formatOptionValue(value: number): string {
  return String(round(value, DECIMAL_COUNT));
}

function buildOptions(values: number[], formatLabel: (value: number) => string): SelectOption[] {
  return uniq(values.toSorted((first, second) => first - second).map(formatOptionValue)).map(
    (value) => ({ value, label: formatLabel(Number(value)) }),
  );
}

export function listGridSpacingOptions({ units, gridSpacingM }: DrawingDefaults): SelectOption[] {
  return buildOptions([...GRID_SPACINGS_M[units], gridSpacingM], (spacingM) =>
    formatStationDistance(spacingM, units),
  );
}

export function listContourIntervalOptions({
  units,
  contourIntervalMm,
}: DrawingDefaults): SelectOption[] {
  return buildOptions([...CONTOUR_INTERVALS_MM[units], contourIntervalMm], (intervalMm) =>
    formatMagnitude(intervalMm, units),
  );
}

function findNearestValue(values: number[], target: number): number {
  return values.reduce((nearest, value) =>
    Math.abs(value - target) < Math.abs(nearest - target) ? value : nearest,
  );
}

/** Moves the spacing and the interval to the nearest round values of `units`. */
export function changeDefaultUnits(defaults: DrawingDefaults, units: UnitSystem): DrawingDefaults {
  return {
    ...defaults,
    units,
    gridSpacingM: findNearestValue(GRID_SPACINGS_M[units], defaults.gridSpacingM),
    contourIntervalMm: findNearestValue(CONTOUR_INTERVALS_MM[units], defaults.contourIntervalMm),
  };
}
