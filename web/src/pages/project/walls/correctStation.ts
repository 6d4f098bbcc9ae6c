import {
  getElevationUnit,
  parseLengthMm,
  recordStation,
  type StationResult,
  type UnitSystem,
  type WallProfile,
  ZEROED_INSTRUMENT,
} from '@levelmark/core';

/** `text` is the gap to the laser in a plumb profile, and the reading in a level profile. */
export function correctStation(
  profile: WallProfile,
  distM: number,
  text: string,
  units: UnitSystem,
): StationResult {
  const entryMm = parseLengthMm(text, getElevationUnit(units));
  if (entryMm === null) return { error: 'Enter a number' };
  if (profile.profileType === 'plumb' && entryMm < 0) return { error: 'Enter a gap of 0 or more' };
  return recordStation(profile, { distM, entryMm }, ZEROED_INSTRUMENT, units);
}
