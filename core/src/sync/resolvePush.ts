import type { AuthoredRecord, Change, ChangeResult } from '../api/sync';
import { type SyncedRecord, syncedRecordSchema } from '../records/syncedRecord';
import { assignItemNumber, isNumberedItem, keepItemNumber } from './itemNumbers';
import { describeInvalidRecord } from './rejections';
import { resolveChange, type ValidChange } from './resolveChange';
import {
  type ChangeRejection,
  getVersionedRecord,
  type PushContext,
  type ServerRecord,
} from './serverRecord';
import {
  countAddedItems,
  findLimitRejection,
  getSurveyUsage,
  getUsageKey,
  type SurveyUsage,
} from './surveyLimits';

export type ParsedChange = ValidChange | { changeId: string; rejection: ChangeRejection };

/** The part of a company's data that a push depends on. */
export interface PushSnapshot {
  /** The company's highest record version. */
  version: number;
  /**
   * At least the changed records and their projects. A changed crack or pin also needs its
   * project's surveys, cracks and pins, and a deletion its project's records after `seenVersions`.
   */
  records: readonly ServerRecord[];
  /** At least the earlier results of the pushed `changeId`s. */
  results: readonly ChangeResult[];
  /** At least the usage of the changed surveys. Entries of one survey and type add up. */
  usages: readonly SurveyUsage[];
}

interface PushOutcome {
  /** One result for each change, in order. */
  results: ChangeResult[];
  /** The last state of each record that changed. */
  writes: ServerRecord[];
}

interface PushState {
  version: number;
  recordsById: Map<string, ServerRecord>;
  itemCounts: Map<string, number>;
  pushedRecords: SyncedRecord[];
}

export function parseChange(change: Change): ParsedChange {
  const { data: record, error } = syncedRecordSchema.safeParse(change.record);
  if (error) return { changeId: change.changeId, rejection: describeInvalidRecord(error) };
  return { ...change, record };
}

export function filterValidChanges(changes: readonly ParsedChange[]): ValidChange[] {
  return changes.filter((change) => 'record' in change);
}

function createPushState(
  changes: readonly ParsedChange[],
  { version, records, usages }: PushSnapshot,
): PushState {
  const itemCounts = new Map<string, number>();
  for (const usage of usages) {
    const usageKey = getUsageKey(usage);
    itemCounts.set(usageKey, (itemCounts.get(usageKey) ?? 0) + usage.itemCount);
  }
  const recordsById = new Map(records.map((stored) => [stored.record.id, stored]));
  const pushedRecords = filterValidChanges(changes).map(({ record }) => record);
  return { version, recordsById, itemCounts, pushedRecords };
}

function buildResult(changeId: string, stored: ServerRecord, loser?: AuthoredRecord): ChangeResult {
  const current = getVersionedRecord(stored);
  if (loser) return { status: 'conflict', changeId, current, loser };
  return { status: 'applied', changeId, current };
}

/** Only a winner is numbered: a client recognizes that its change lost by the unchanged loser. */
function numberWinner(winner: SyncedRecord, state: PushState): SyncedRecord {
  const record = keepItemNumber(winner, state.recordsById.get(winner.id)?.record);
  if (!isNumberedItem(record) || record.deleted) return record;
  const storedRecords = [...state.recordsById.values()].map((stored) => stored.record);
  return assignItemNumber(record, storedRecords, state.pushedRecords);
}

function applyChange(change: ParsedChange, state: PushState, context: PushContext): ChangeResult {
  const { changeId } = change;
  if ('rejection' in change) return { status: 'rejected', changeId, ...change.rejection };

  const { record } = change;
  const stored = state.recordsById.get(record.id);
  const resolution = resolveChange(change, state.recordsById, context);
  if (resolution.action === 'reject') {
    return { status: 'rejected', changeId, ...resolution.rejection };
  }
  if (resolution.action === 'keep') {
    return buildResult(changeId, resolution.current, resolution.loser);
  }

  const usageKey = getUsageKey(getSurveyUsage(record));
  const itemCount = (state.itemCounts.get(usageKey) ?? 0) + countAddedItems(record, stored?.record);
  const limitRejection = findLimitRejection(record, itemCount);
  if (limitRejection) return { status: 'rejected', changeId, ...limitRejection };

  const winner = numberWinner(resolution.winner.record, state);
  // An assigned number can exceed the schema's range, and no client could then parse the record.
  const error = isNumberedItem(winner) && syncedRecordSchema.safeParse(winner).error;
  if (error) return { status: 'rejected', changeId, ...describeInvalidRecord(error) };

  state.version += 1;
  const written = {
    record: winner,
    updatedBy: resolution.winner.updatedBy,
    version: state.version,
    editVersion: state.version,
  };
  state.recordsById.set(record.id, written);
  state.itemCounts.set(usageKey, itemCount);
  return buildResult(changeId, written, resolution.loser);
}

/** Decides `changes` in order. The caller stores the outcome atomically. */
export function resolvePush(
  changes: readonly ParsedChange[],
  snapshot: PushSnapshot,
  context: PushContext,
): PushOutcome {
  const state = createPushState(changes, snapshot);
  const resultsByChangeId = new Map(snapshot.results.map((result) => [result.changeId, result]));
  const results: ChangeResult[] = [];
  for (const change of changes) {
    const result = resultsByChangeId.get(change.changeId) ?? applyChange(change, state, context);
    resultsByChangeId.set(change.changeId, result);
    results.push(result);
  }
  const writes = [...state.recordsById.values()].filter(
    ({ version }) => version > snapshot.version,
  );
  return { results, writes };
}
