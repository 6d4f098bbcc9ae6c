import {
  convertEntryToReading,
  getElevationUnit,
  parseLengthMm,
  type Reading,
  type UnitSystem,
  ZEROED_INSTRUMENT,
} from '@levelmark/core';

/** Returns `reading` with the value that `text` gives, or the reason that `text` is refused. */
export function correctReading(
  reading: Reading,
  text: string,
  units: UnitSystem,
  correctionOffsetMm?: number,
): Reading | { error: string } {
  const entryMm = parseLengthMm(text, getElevationUnit(units));
  if (entryMm === null)
    return { error: `Enter a number, such as ${units === 'imperial' ? '-0.4' : '-10'}` };
  const result = convertEntryToReading(entryMm, {
    instrument: ZEROED_INSTRUMENT,
    correctionOffsetMm,
    units,
  });
  return 'error' in result
    ? result
    : { ...reading, valueMm: result.valueMm, isConfirmed: undefined };
}
