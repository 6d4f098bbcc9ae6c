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

/** Returns the key figures of `topo`. They come from its readings, never from its map. */
export function listTopoFigures(
  { kind, high, low, points }: Topo,
  units: UnitSystem,
): TopoFigure[] {
  if (!high || !low) return [];
  const highText = formatElevation(high.valueMm, units);
  const lowText = formatElevation(low.valueMm, units);
  if (kind === 'change') {
    const hasDrop = roundElevationMm(low.valueMm, units) < 0;
    const hasRise = roundElevationMm(high.valueMm, units) > 0;
    return [
      { label: 'Largest drop', value: hasDrop ? lowText : 'None' },
      { label: 'Largest rise', value: hasRise ? highText : 'None' },
      { label: 'Matched points', value: points.length.toLocaleString('en-US') },
    ];
  }
  const differenceMm = subtractDisplayedMm(high.valueMm, low.valueMm, units);
  return [
    { label: 'High', value: highText },
    { label: 'Low', value: lowText },
    { label: 'Difference', value: formatMagnitude(differenceMm, units) },
  ];
}
