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
