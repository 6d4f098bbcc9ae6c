import { nice, ticks } from 'd3-array';
import { round } from 'es-toolkit';

import type { UnitSystem } from '../records/company';
import { getDistanceUnit, getElevationUnit, MM_PER_METER, MM_PER_UNIT } from '../units/conversion';
import { formatElevationValue, getElevationStepMm } from '../units/format';

/** A nearly straight profile must look nearly straight. */
const MIN_VALUE_SPAN_MM = 20;

export interface ChartAxis {
  min: number;
  max: number;
  ticks: { value: number; label: string }[];
}

/** Builds an axis in millimetres that includes 0 and ends on round displayed values. */
export function buildValueAxis(
  valuesMm: readonly number[],
  preferredTickCount: number,
  units: UnitSystem,
): ChartAxis {
  const mmPerUnit = MM_PER_UNIT[getElevationUnit(units)];
  const lowMm = Math.min(0, ...valuesMm);
  const highMm = Math.max(0, ...valuesMm);
  const [minMm, maxMm] =
    highMm > -lowMm
      ? [lowMm, Math.max(highMm, lowMm + MIN_VALUE_SPAN_MM)]
      : [Math.min(lowMm, highMm - MIN_VALUE_SPAN_MM), highMm];
  // Ticks closer than the displayed precision would repeat a label.
  const tickCount = Math.min(preferredTickCount, (maxMm - minMm) / getElevationStepMm(units));
  const [min, max] = nice(round(minMm / mmPerUnit, 6), round(maxMm / mmPerUnit, 6), tickCount);
  return {
    min: min * mmPerUnit,
    max: max * mmPerUnit,
    ticks: ticks(min, max, tickCount).map((tick) => ({
      value: tick * mmPerUnit,
      label: formatElevationValue(tick * mmPerUnit, units),
    })),
  };
}

/** Builds an axis in metres from 0 to the largest of `distancesM`, or to 1 m if that is less. */
export function buildDistanceAxis(
  distancesM: readonly number[],
  tickCount: number,
  units: UnitSystem,
): ChartAxis {
  const unit = getDistanceUnit(units);
  const metersPerUnit = MM_PER_UNIT[unit] / MM_PER_METER;
  const maxM = Math.max(1, ...distancesM);
  return {
    min: 0,
    max: maxM,
    ticks: ticks(0, round(maxM / metersPerUnit, 2), tickCount).map((tick) => ({
      value: tick * metersPerUnit,
      label: `${tick} ${unit}`,
    })),
  };
}

/** Returns where `value` lies on `axis`, from 0 to 1. */
export function getAxisFraction(value: number, { min, max }: ChartAxis): number {
  return (value - min) / (max - min);
}
