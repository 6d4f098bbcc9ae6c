import type { SyncedRecord } from '@levelmark/core';

// A power of two, so that an edit number survives as an exact reading value.
const EDITS_PER_MM = 16;

/** Every simulated edit writes a unique number into its record, by which it is found again. */
export interface EditLog {
  /** For each edit number, the numbers of the versions that its author saw and replaced. */
  replacedNumbers: number[][];
  /** The edits that reached the device's storage. */
  acceptedNumbers: number[];
  /** The conflict copies that a member saw and dismissed. */
  dismissedNumbers: number[];
  /** The edits that neither the backup nor a device held when the server was restored. */
  unrecoverableNumbers: number[];
  /** Each decision to delete a project or survey, with the edits in it that the device held. */
  deletions: { recordId: string; seenNumbers: number[] }[];
  acceptedMediaIds: string[];
}

export function createEditLog(): EditLog {
  return {
    replacedNumbers: [],
    acceptedNumbers: [],
    dismissedNumbers: [],
    unrecoverableNumbers: [],
    deletions: [],
    acceptedMediaIds: [],
  };
}

export function readEditNumber(record: SyncedRecord): number {
  switch (record.recordType) {
    case 'project':
      return Number(record.notes);
    case 'survey':
      return Number(record.referenceNote);
    case 'photoPin':
      return Number(record.caption);
    case 'planItem':
      return Number(record.text);
    case 'reading':
      return record.valueMm * EDITS_PER_MM;
    default:
      return NaN;
  }
}

export function writeEditNumber(record: SyncedRecord, editNumber: number): SyncedRecord {
  switch (record.recordType) {
    case 'project':
      return { ...record, notes: String(editNumber) };
    case 'survey':
      return { ...record, referenceNote: String(editNumber) };
    case 'photoPin':
      return { ...record, caption: String(editNumber) };
    case 'planItem':
      return { ...record, text: String(editNumber) };
    case 'reading':
      return { ...record, valueMm: editNumber / EDITS_PER_MM };
    default:
      throw new Error(`A ${record.recordType} record has no field for an edit number`);
  }
}

/** Lists the accepted edits that are not among `retainedRecords`, and that nobody saw and replaced. */
export function listLostEdits(log: EditLog, retainedRecords: readonly SyncedRecord[]): number[] {
  const accountedNumbers = new Set([
    ...retainedRecords.map(readEditNumber),
    ...log.dismissedNumbers,
    ...log.unrecoverableNumbers,
  ]);
  // Iterating a set also visits the items that are added meanwhile.
  for (const editNumber of accountedNumbers) {
    for (const replacedNumber of log.replacedNumbers[editNumber] ?? [])
      accountedNumbers.add(replacedNumber);
  }
  return log.acceptedNumbers.filter((editNumber) => !accountedNumbers.has(editNumber));
}
