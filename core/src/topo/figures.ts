import type { Elevation } from '../elevations/computeElevations';
import type { UnitSystem } from '../records/company';
import {
  formatElevation,
  formatMagnitude,
  roundElevationMm,
  subtractDisplayedMm,
} from '../units/format';
import type { Topo } from './surveyTopo';

export interface TopoFigure {
  label: string;
  value: string;
}

export function listRangeFigures(
  { high, low }: Record<'high' | 'low', Elevation>,
  units: UnitSystem,
): TopoFigure[] {
  const differenceMm = subtractDisplayedMm(high.valueMm, low.valueMm, units);
  return [
    { label: 'High', value: formatElevation(high.valueMm, units) },
    { label: 'Low', value: formatElevation(low.valueMm, units) },
    { label: 'Difference', value: formatMagnitude(differenceMm, units) },
  ];
}

/** Returns the key figures of `topo`. They come from its readings, never from its map. */
export function listTopoFigures(
  { kind, high, low, points }: Topo,
  units: UnitSystem,
): TopoFigure[] {
  if (!high || !low) return [];
  if (kind === 'elevation') return listRangeFigures({ high, low }, units);

  const hasDrop = roundElevationMm(low.valueMm, units) < 0;
  const hasRise = roundElevationMm(high.valueMm, units) > 0;
  return [
    { label: 'Largest drop', value: hasDrop ? formatElevation(low.valueMm, units) : 'None' },
    { label: 'Largest rise', value: hasRise ? formatElevation(high.valueMm, units) : 'None' },
    { label: 'Matched points', value: points.length.toLocaleString('en-US') },
  ];
}
