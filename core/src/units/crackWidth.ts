import { round } from 'es-toolkit';

import { LIMITS } from '../api/limits';
import type { UnitSystem } from '../records/company';
import { getElevationUnit, MM_PER_INCH } from './conversion';
import { parseLengthMm } from './parseLength';

const FINEST_DENOMINATOR = 64;

/** Formats a non-negative length in inches, to the nearest 1/64 and in lowest terms: `1 3/16`. */
export function formatInchFraction(valueMm: number): string {
  const stepCount = Math.round((valueMm / MM_PER_INCH) * FINEST_DENOMINATOR);
  const wholeInches = Math.floor(stepCount / FINEST_DENOMINATOR);
  let numerator = stepCount % FINEST_DENOMINATOR;
  if (numerator === 0) return String(wholeInches);

  let denominator = FINEST_DENOMINATOR;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${wholeInches === 0 ? '' : `${wholeInches} `}${numerator}/${denominator}`;
}

/** Uses fractions in imperial, since one decimal would show a hairline crack as 0.0 in. */
export function formatCrackWidth(widthMm: number, units: UnitSystem): string {
  if (units === 'metric') return `${round(widthMm, 2)} mm`;
  const fraction = formatInchFraction(widthMm);
  return fraction === '0' ? `< 1/${FINEST_DENOMINATOR} in` : `${fraction} in`;
}

/** Lists the marks of a crack gauge. */
export function listCommonCrackWidthsMm(units: UnitSystem): number[] {
  return units === 'metric'
    ? [0.1, 0.3, 0.5, 1, 2, 3, 5, 10]
    : [1 / 64, 1 / 32, 1 / 16, 1 / 8, 3 / 16, 1 / 4, 1 / 2].map((inches) => inches * MM_PER_INCH);
}

export function parseCrackWidth(
  text: string,
  units: UnitSystem,
): { widthMm: number } | { error: string } {
  const widthMm = parseLengthMm(text, getElevationUnit(units));
  if (widthMm !== null && widthMm >= LIMITS.minCrackWidthMm && widthMm <= LIMITS.maxCrackWidthMm)
    return { widthMm };
  return {
    error:
      units === 'metric'
        ? 'Enter a width between 0.1 and 100 mm'
        : 'Enter a width between 0.004 and 3.9 in',
  };
}
