import type { UnitSystem } from '../records/company';
import { getElevationUnit } from '../units/conversion';
import { MINUS_SIGN } from '../units/format';
import { parseLengthMm } from '../units/parseLength';

/** Holds a rod reading in millimetres, and an eighth of an inch. */
const ENTRY_PATTERN = /^−?\d{0,4}(?:\.\d{0,3})?$/;

/** Appends a digit or a decimal point, unless the result would not be a number. */
export function appendEntryCharacter(text: string, character: string): string {
  const suffix = character === '.' && !/\d/.test(text) ? '0.' : character;
  const nextText = (text + suffix).replace(/^(−?)0(?=\d)/, '$1');
  return ENTRY_PATTERN.test(nextText) ? nextText : text;
}

export function toggleEntrySign(text: string): string {
  return text.startsWith(MINUS_SIGN) ? text.slice(1) : MINUS_SIGN + text;
}

/** Returns null while `text` has no digit. */
export function parseEntryMm(text: string, units: UnitSystem): number | null {
  return parseLengthMm(text, getElevationUnit(units));
}
