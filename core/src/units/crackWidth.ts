import { round } from 'es-toolkit';

import type { UnitSystem } from '../records/company';
import { MM_PER_INCH } from './conversion';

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
