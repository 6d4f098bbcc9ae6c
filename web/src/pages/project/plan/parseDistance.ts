import {
  formatLength,
  getDistanceUnit,
  LIMITS,
  MM_PER_METER,
  parseLengthMm,
  type UnitSystem,
} from '@levelmark/core';

export const DISTANCE_EXAMPLES: Record<UnitSystem, string> = {
  imperial: `12' 6"`,
  metric: '3.8 m',
};

export interface DistanceRange {
  minMm: number;
  maxMm: number;
}

const PLAN_RANGE: DistanceRange = { minMm: 10, maxMm: LIMITS.planExtentM * MM_PER_METER };

export function parseDistance(
  text: string,
  units: UnitSystem,
  { minMm, maxMm } = PLAN_RANGE,
): { lengthM: number } | { error: string } {
  const lengthMm = parseLengthMm(text, getDistanceUnit(units));
  if (lengthMm === null) return { error: `Enter a length, such as ${DISTANCE_EXAMPLES[units]}` };
  if (lengthMm >= minMm && lengthMm <= maxMm) return { lengthM: lengthMm / MM_PER_METER };
  const limits = [minMm, maxMm].map((limitMm) => formatLength(limitMm / MM_PER_METER, units));
  return { error: `Enter a length between ${limits.join(' and ')}` };
}
