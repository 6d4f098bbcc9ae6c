import type { UnitSystem } from '../records/company';
import { MM_PER_METER } from '../units/conversion';
import {
  formatElevation,
  formatLength,
  formatMagnitude,
  roundElevationMm,
  subtractDisplayedMm,
} from '../units/format';
import type { TopoFigure } from './figures';
import type { Section } from './section';

/** Formats a slope as rise to run: `1:240`. */
function formatSlope(riseMm: number, lengthM: number): string {
  if (riseMm === 0) return 'Level';
  const run = (lengthM * MM_PER_METER) / Math.abs(riseMm);
  return `1:${run < 10 ? run.toFixed(1) : Math.round(run)}`;
}

function formatDeparture({ largestDeparture }: Section, units: UnitSystem): string {
  if (!largestDeparture) return 'No reading between';
  const departureMm = roundElevationMm(largestDeparture.departureMm, units);
  if (departureMm === 0) return 'None';
  return `${formatMagnitude(departureMm, units)} ${departureMm < 0 ? 'below' : 'above'}`;
}

export function listSectionFigures(section: Section, units: UnitSystem): TopoFigure[] {
  const { start, end, lengthM, isScaled } = section;
  const riseMm = subtractDisplayedMm(end.valueMm, start.valueMm, units);
  return [
    { label: 'Length', value: isScaled ? formatLength(lengthM, units) : 'Unscaled' },
    { label: 'Height, A to B', value: formatElevation(riseMm, units) },
    { label: 'Slope', value: isScaled ? formatSlope(riseMm, lengthM) : 'Unscaled' },
    { label: 'Most off the straight line', value: formatDeparture(section, units) },
  ];
}
