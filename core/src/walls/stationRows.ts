import { maxBy, minBy } from 'es-toolkit';

import type { UnitSystem } from '../records/company';
import type { Station } from '../records/wallProfile';
import { subtractDisplayedMm } from '../units/format';
import type { WallProfileHistory } from './profileHistory';
import { formatStationDistance } from './profileText';
import { areDistancesAligned } from './wallProfiles';

export interface StationRow extends Station {
  label: string;
  /** Undefined, like `changeMm`, when the earlier profile has no station here. */
  earlierMm: number | undefined;
  changeMm: number | undefined;
}

export interface StationSummary {
  largestReadingMm: number | undefined;
  largestChangeMm: number | undefined;
}

function findAlignedStation(stations: readonly Station[], distM: number): Station | undefined {
  const nearest = minBy(stations, (station) => Math.abs(station.distM - distM));
  return nearest && areDistancesAligned(nearest.distM, distM) ? nearest : undefined;
}

/** Compares each station with the latest earlier profile. */
export function listStationRows(history: WallProfileHistory, units: UnitSystem): StationRow[] {
  const earlierStations = history.earlier[0]?.stations ?? [];
  return history.current.stations.map(({ distM, valueMm }) => {
    const earlier = findAlignedStation(earlierStations, distM);
    return {
      distM,
      valueMm,
      label: formatStationDistance(distM, units),
      earlierMm: earlier?.valueMm,
      changeMm: earlier && subtractDisplayedMm(valueMm, earlier.valueMm, units),
    };
  });
}

/** Finds the reading and the change that are farthest from 0, with their signs. */
export function summarizeStationRows(rows: readonly StationRow[]): StationSummary {
  const valuesMm = rows.map(({ valueMm }) => valueMm);
  const changesMm = rows.flatMap(({ changeMm }) => changeMm ?? []);
  return {
    largestReadingMm: maxBy(valuesMm, Math.abs),
    largestChangeMm: maxBy(changesMm, Math.abs),
  };
}
