import { range, sortBy } from 'es-toolkit';

import { LIMITS } from '../api/limits';
import { convertEntryToReading, type Instrument } from '../elevations/instrument';
import type { UnitSystem } from '../records/company';
import { createTombstone } from '../records/syncedRecord';
import type { Station, WallProfile } from '../records/wallProfile';
import { METERS_PER_FOOT } from '../units/conversion';
import type { WallProfileHistory } from './profileHistory';
import { areDistancesAligned } from './wallProfiles';

/** Reaches 8 ft or 2.4 m, the height of a basement wall. */
const PLUMB_STATION_COUNT = 9;
const METRIC_PLUMB_SPACING_M = 0.3;
/** A station nearer than this fraction of the spacing to the wall's end is not proposed. */
const MIN_END_GAP_RATIO = 0.3;

export type StationResult = { profile: WallProfile } | { error: string };

function listDefaultDistancesM(
  { profile, wall }: WallProfileHistory,
  gridSpacingM: number,
  units: UnitSystem,
): number[] {
  if (profile.profileType === 'plumb') {
    const spacingM = units === 'imperial' ? METERS_PER_FOOT : METRIC_PLUMB_SPACING_M;
    return range(PLUMB_STATION_COUNT).map((index) => index * spacingM);
  }
  if (!wall) return [];
  const stationCount = Math.max(1, Math.ceil(wall.lengthM / gridSpacingM - MIN_END_GAP_RATIO));
  return [...range(stationCount).map((index) => index * gridSpacingM), wall.lengthM];
}

/**
 * Lists the positions to measure: the measured stations, `addedDistancesM`, and either the
 * stations of the latest earlier profile or, without one, evenly spaced stations.
 */
export function listStationDistancesM(
  history: WallProfileHistory,
  gridSpacingM: number,
  units: UnitSystem,
  addedDistancesM: readonly number[] = [],
): number[] {
  const proposedM =
    history.earlier[0]?.stations.map(({ distM }) => distM) ??
    listDefaultDistancesM(history, gridSpacingM, units);
  const distancesM = history.profile.stations.map(({ distM }) => distM);
  for (const candidateM of [...proposedM, ...addedDistancesM]) {
    const isListed = distancesM.some((distM) => areDistancesAligned(distM, candidateM));
    if (!isListed) distancesM.push(candidateM);
  }
  return distancesM.sort((first, second) => first - second);
}

export function findStation({ stations }: WallProfile, distM: number): Station | undefined {
  return stations.find((station) => station.distM === distM);
}

/** The gap between a wall and a plumb laser shrinks as the wall leans in, like a rod reading. */
export function getPlumbInstrument({ baseGapMm = 0 }: WallProfile): Instrument {
  return { method: 'rod', zeroEntryMm: baseGapMm };
}

function setStation(profile: WallProfile, station: Station): WallProfile {
  const otherStations = profile.stations.filter(({ distM }) => distM !== station.distM);
  return { ...profile, stations: sortBy([...otherStations, station], ['distM']) };
}

/** A corrected base changes the other stations' values, and keeps the gaps that were typed. */
function recordBaseGap(profile: WallProfile, baseGapMm: number): StationResult {
  const shiftMm = baseGapMm - (profile.baseGapMm ?? baseGapMm);
  const stations = profile.stations.map(({ distM, valueMm }) => ({
    distM,
    valueMm: valueMm + shiftMm,
  }));
  const rebased = setStation({ ...profile, baseGapMm, stations }, { distM: 0, valueMm: 0 });
  if (rebased.stations.some(({ valueMm }) => Math.abs(valueMm) > LIMITS.readingMagnitudeMm)) {
    return { error: 'That is too far from the other readings on this wall' };
  }
  return { profile: rebased };
}

/** Records what the instrument shows at `distM`. A plumb profile ignores `levelInstrument`. */
export function recordStation(
  profile: WallProfile,
  { distM, entryMm }: { distM: number; entryMm: number },
  levelInstrument: Instrument,
  units: UnitSystem,
): StationResult {
  const isPlumb = profile.profileType === 'plumb';
  if (isPlumb && distM === 0) return recordBaseGap(profile, entryMm);
  if (isPlumb && !findStation(profile, 0)) return { error: 'Measure the base of the wall first' };

  const instrument = isPlumb ? getPlumbInstrument(profile) : levelInstrument;
  const result = convertEntryToReading(entryMm, { instrument, units });
  return 'error' in result ? result : { profile: setStation(profile, { distM, ...result }) };
}

/** Removes the station at `distM`, and with its last station the profile. */
export function clearStation(profile: WallProfile, distM: number): StationResult {
  const stations = profile.stations.filter((station) => station.distM !== distM);
  if (stations.length === 0) return { profile: createTombstone(profile) };
  if (profile.profileType === 'plumb' && distM === 0) {
    return { error: 'The other stations depend on the base. Type a new value instead' };
  }
  return { profile: { ...profile, stations } };
}
