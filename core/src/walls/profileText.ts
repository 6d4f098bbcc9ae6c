import { round } from 'es-toolkit';

import type { UnitSystem } from '../records/company';
import { MM_PER_INCH, MM_PER_METER } from '../units/conversion';
import type { WallProfileHistory } from './profileHistory';
import type { ProfileLocation, ProfileType } from './wallProfiles';

const INCHES_PER_FOOT = 12;

/** Formats a station's position to the inch or centimetre: `8 ft`, `8 ft 6 in`, `2.4 m`. */
export function formatStationDistance(distM: number, units: UnitSystem): string {
  if (units === 'metric') return `${round(distM, 2)} m`;
  const totalInches = Math.round((distM * MM_PER_METER) / MM_PER_INCH);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = totalInches % INCHES_PER_FOOT;
  return inches === 0 ? `${feet} ft` : `${feet} ft ${inches} in`;
}

/** Formats a profile's type and position: `Level`, `Plumb at 12 ft`. */
export function formatProfileType(location: ProfileLocation, units: UnitSystem): string {
  if (location.profileType === 'level') return 'Level';
  return `Plumb at ${formatStationDistance(location.distanceAlongWallM ?? 0, units)}`;
}

export function formatWallName({ wall }: WallProfileHistory): string {
  return wall ? `Wall ${wall.label}` : 'Removed wall';
}

export function formatWallProfileTitle(history: WallProfileHistory, units: UnitSystem): string {
  return `${formatWallName(history)} · ${formatProfileType(history.profile, units)}`;
}

export function describePositiveDirection(profileType: ProfileType): string {
  return profileType === 'level'
    ? 'Positive is higher than the reference point.'
    : 'Positive is inward from the base of the wall.';
}
