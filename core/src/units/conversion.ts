import type { UnitSystem } from '../records/company';

export type LengthUnit = 'mm' | 'm' | 'in' | 'ft';

export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;
export const MM_PER_METER = 1000;
export const METERS_PER_FOOT = 0.3048;

export const MM_PER_UNIT: Record<LengthUnit, number> = {
  mm: 1,
  m: MM_PER_METER,
  in: MM_PER_INCH,
  ft: MM_PER_FOOT,
};

/** The unit of readings, corrections and crack widths. */
export function getElevationUnit(units: UnitSystem): 'in' | 'mm' {
  return units === 'imperial' ? 'in' : 'mm';
}

/** The unit of wall lengths and other plan distances. */
export function getDistanceUnit(units: UnitSystem): 'ft' | 'm' {
  return units === 'imperial' ? 'ft' : 'm';
}
