import { clamp } from 'es-toolkit';
import { z } from 'zod';

import { LIMITS } from '../api/limits';
import type { UnitSystem } from '../records/company';
import { getElevationUnit } from '../units/conversion';
import {
  formatElevation,
  formatElevationValue,
  getElevationStepMm,
  roundElevationMm,
} from '../units/format';

const FLOAT_TOLERANCE_MM = 1e-6;
const QUICK_KEY_OFFSETS = [-2, -1, 0, 1, 2];
/** Metric altimeters read in steps of 2 mm. */
const METRIC_QUICK_KEY_STEP_MM = 2;

export const instrumentSchema = z.object({
  /** On a `rod`, a larger entry is lower. */
  method: z.enum(['zeroed', 'rod']),
  /** What the instrument shows at the reference. */
  zeroEntryMm: z.number(),
});
/** Relates an entry, which is the number that the instrument shows, to a reading. */
export type Instrument = z.infer<typeof instrumentSchema>;
export type InstrumentMethod = Instrument['method'];

export const ZEROED_INSTRUMENT: Instrument = { method: 'zeroed', zeroEntryMm: 0 };

export interface EntryContext {
  instrument: Instrument;
  correctionOffsetMm?: number;
  units: UnitSystem;
}

export type EntryResult = { valueMm: number } | { error: string };

/** Returns how much higher the floor is at `entryMm` than at the instrument's zero. */
export function getHeightAboveZeroMm(entryMm: number, { method, zeroEntryMm }: Instrument): number {
  return method === 'rod' ? zeroEntryMm - entryMm : entryMm - zeroEntryMm;
}

export function convertReadingToEntry(
  valueMm: number,
  { method, zeroEntryMm }: Instrument,
): number {
  return method === 'rod' ? zeroEntryMm - valueMm : zeroEntryMm + valueMm;
}

/** Returns the instrument that shows `entryMm` at a node whose reading is `knownValueMm`. */
export function zeroInstrument(
  method: InstrumentMethod,
  entryMm: number,
  knownValueMm: number,
): Instrument {
  const zeroEntryMm = method === 'rod' ? entryMm + knownValueMm : entryMm - knownValueMm;
  return { method, zeroEntryMm };
}

/** Formats an entry without its unit. A distance, such as a rod reading, has no plus sign. */
export function formatEntry(entryMm: number, isSigned: boolean, units: UnitSystem): string {
  const text = formatElevationValue(entryMm, units);
  return isSigned ? text : text.replace('+', '');
}

/** Rounds the range inward, so that both of the values that it names are accepted. */
function formatRangeError(valueRangeMm: number[], { instrument, units }: EntryContext): string {
  const entriesMm = valueRangeMm.map((valueMm) => convertReadingToEntry(valueMm, instrument));
  const stepMm = getElevationStepMm(units);
  const minMm = Math.ceil((Math.min(...entriesMm) - FLOAT_TOLERANCE_MM) / stepMm) * stepMm;
  const maxMm = Math.floor((Math.max(...entriesMm) + FLOAT_TOLERANCE_MM) / stepMm) * stepMm;
  const isSigned = instrument.method !== 'rod';
  const minText = formatEntry(isSigned ? minMm : Math.max(minMm, 0), isSigned, units);
  const maxText = formatEntry(maxMm, isSigned, units);
  return `Enter a reading between ${minText} and ${maxText} ${getElevationUnit(units)}`;
}

/** Rejects an entry that is more than 500 mm from the reference, before or after its correction. */
export function convertEntryToReading(entryMm: number, context: EntryContext): EntryResult {
  const { instrument, correctionOffsetMm = 0 } = context;
  const minMm = -LIMITS.readingMagnitudeMm + Math.max(correctionOffsetMm, 0);
  const maxMm = LIMITS.readingMagnitudeMm + Math.min(correctionOffsetMm, 0);
  const heightMm = getHeightAboveZeroMm(entryMm, instrument);
  const valueMm = clamp(heightMm, minMm, maxMm);
  if (Math.abs(valueMm - heightMm) <= FLOAT_TOLERANCE_MM) return { valueMm };
  return { error: formatRangeError([minMm, maxMm], context) };
}

/** Lists the five entries around `centerEntryMm` that are offered as one-tap keys. */
export function listQuickEntriesMm(centerEntryMm: number, units: UnitSystem): number[] {
  const stepMm = units === 'metric' ? METRIC_QUICK_KEY_STEP_MM : getElevationStepMm(units);
  const centerMm = roundElevationMm(centerEntryMm, units);
  return QUICK_KEY_OFFSETS.map((offset) => roundElevationMm(centerMm + offset * stepMm, units));
}

export function formatInstrument({ method, zeroEntryMm }: Instrument, units: UnitSystem): string {
  if (method === 'rod')
    return `Rod reads ${formatEntry(zeroEntryMm, false, units)} ${getElevationUnit(units)} at the reference`;
  return zeroEntryMm === 0
    ? 'Zeroed at the reference'
    : `Reads ${formatElevation(zeroEntryMm, units)} at the reference`;
}
