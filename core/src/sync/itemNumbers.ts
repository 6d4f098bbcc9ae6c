import { getCrackNumber } from '../plan/cracks';
import type { PhotoPin } from '../records/photoPin';
import type { PlanItem } from '../records/planItem';
import { filterRecordsByType, hasEqualContent, type SyncedRecord } from '../records/syncedRecord';

// A device proposes the number of a crack or photo pin, and the server assigns it.

type NumberedItem = (PlanItem & { kind: 'crack' }) | PhotoPin;

export function isNumberedItem(record: SyncedRecord): record is NumberedItem {
  return (
    record.recordType === 'photoPin' ||
    (record.recordType === 'planItem' && record.kind === 'crack')
  );
}

function getItemNumber(item: NumberedItem): number {
  return item.recordType === 'photoPin' ? item.pinNumber : getCrackNumber(item);
}

function setItemNumber(item: NumberedItem, itemNumber: number): NumberedItem {
  if (getItemNumber(item) === itemNumber) return item;
  return item.recordType === 'photoPin'
    ? { ...item, pinNumber: itemNumber }
    : { ...item, label: `C${itemNumber}` };
}

/** A crack and its copies in follow-up surveys have the same original id. */
function getOriginalId(item: NumberedItem): string {
  return item.recordType === 'planItem' ? (item.originalCrackId ?? item.id) : item.id;
}

/** Gives `record` the number of `stored`, another version of it, because no edit changes a number. */
export function keepItemNumber(
  record: SyncedRecord,
  stored: SyncedRecord | undefined,
): SyncedRecord {
  if (!stored || !isNumberedItem(record) || !isNumberedItem(stored)) return record;
  return setItemNumber(record, getItemNumber(stored));
}

/** Compares two versions of a record, ignoring `updatedAt` and a renumbering. */
export function hasEqualContentExceptNumber(first: SyncedRecord, second: SyncedRecord): boolean {
  return hasEqualContent(keepItemNumber(first, second), second);
}

/** Pins are numbered per survey. Cracks are numbered per series, with its deleted surveys. */
function listNumberingSurveyIds(item: NumberedItem, records: readonly SyncedRecord[]): string[] {
  const surveys = filterRecordsByType(records, 'survey');
  const seriesId = surveys.find(({ id }) => id === item.surveyId)?.seriesId;
  if (item.recordType === 'photoPin' || seriesId === undefined) return [item.surveyId];
  return surveys.filter((survey) => survey.seriesId === seriesId).map(({ id }) => id);
}

/**
 * Returns `item` with a number that no other item among `storedRecords` has. A new number also
 * skips those that `pushedRecords` propose, so that one collision renumbers one item.
 */
export function assignItemNumber(
  item: NumberedItem,
  storedRecords: readonly SyncedRecord[],
  pushedRecords: readonly SyncedRecord[],
): NumberedItem {
  const surveyIds = new Set(listNumberingSurveyIds(item, storedRecords));
  const isSibling = (other: SyncedRecord): other is NumberedItem =>
    isNumberedItem(other) &&
    other.recordType === item.recordType &&
    other.id !== item.id &&
    !other.deleted &&
    surveyIds.has(other.surveyId);
  const siblings = storedRecords.filter(isSibling);

  const sameCrack = siblings.find((other) => getOriginalId(other) === getOriginalId(item));
  if (sameCrack) return setItemNumber(item, getItemNumber(sameCrack));

  const usedNumbers = siblings.map(getItemNumber);
  if (!usedNumbers.includes(getItemNumber(item))) return item;
  const proposedNumbers = pushedRecords.filter(isSibling).map(getItemNumber);
  return setItemNumber(item, Math.max(...usedNumbers, ...proposedNumbers) + 1);
}
