import { LIMITS } from '../api/limits';
import type { UnitSystem } from '../records/company';
import type { SurveyContent } from '../records/content';
import type { Correction } from '../records/reading';
import type { Survey } from '../records/survey';
import {
  createSurveyRecordBase,
  createTombstone,
  type SyncedRecord,
} from '../records/syncedRecord';
import { MM_PER_INCH } from '../units/conversion';
import { formatMagnitude, getElevationStepMm } from '../units/format';
import { getHeightAboveZeroMm, type InstrumentMethod } from './instrument';

export type CorrectionDetails = Pick<Correction, 'name' | 'offsetMm'>;

export function createCorrection(
  survey: Survey,
  id: string,
  { name, offsetMm }: CorrectionDetails,
): Correction {
  return { recordType: 'correction', ...createSurveyRecordBase(survey, id), name, offsetMm };
}

/** Returns the edit that deletes `correction`. Its readings return to their measured values. */
export function deleteCorrection(content: SurveyContent, correction: Correction): SyncedRecord[] {
  const readings = content.readings
    .filter(({ correctionId }) => correctionId === correction.id)
    .map(({ correctionId, ...reading }) => reading);
  return [...readings, createTombstone(correction)];
}

/** Formats an offset as `0.25 in higher`. Coverings come in quarter inches, hence two decimals. */
export function formatCorrectionOffset(offsetMm: number, units: UnitSystem): string {
  const magnitudeMm = Math.abs(offsetMm);
  const magnitude =
    units === 'metric'
      ? `${Math.round(magnitudeMm)} mm`
      : `${Number((magnitudeMm / MM_PER_INCH).toFixed(2))} in`;
  return `${magnitude} ${offsetMm < 0 ? 'lower' : 'higher'}`;
}

export function formatCorrection({ name, offsetMm }: CorrectionDetails, units: UnitSystem): string {
  return `${name} · ${formatCorrectionOffset(offsetMm, units)}`;
}

/** The entries on each side of a threshold, one of them on a surface whose offset is known. */
interface ThresholdEntries {
  method: InstrumentMethod;
  knownEntryMm: number;
  knownOffsetMm: number;
  newEntryMm: number;
}

export function getThresholdOffsetMm({
  method,
  knownEntryMm,
  knownOffsetMm,
  newEntryMm,
}: ThresholdEntries): number {
  return knownOffsetMm + getHeightAboveZeroMm(newEntryMm, { method, zeroEntryMm: knownEntryMm });
}

/** Returns the text for the user when `offsetMm` is out of range. */
export function validateCorrectionOffset(offsetMm: number, units: UnitSystem): string | undefined {
  if (Math.abs(offsetMm) <= LIMITS.readingMagnitudeMm) return undefined;
  const stepMm = getElevationStepMm(units);
  return `The difference can be at most ${formatMagnitude(Math.floor(LIMITS.readingMagnitudeMm / stepMm) * stepMm, units)}`;
}
