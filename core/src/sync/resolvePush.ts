import type { AuthoredRecord, Change, ChangeResult } from '../api/sync';
import { syncedRecordSchema } from '../records/syncedRecord';
import { describeInvalidRecord } from './rejections';
import { resolveChange } from './resolveChange';
import { getVersionedRecord, type PushContext, type ServerRecord } from './serverRecord';
import {
  countAddedItems,
  findLimitRejection,
  getSurveyUsage,
  getUsageKey,
  type SurveyUsage,
} from './surveyLimits';

/** The part of a company's data that a push depends on. */
export interface PushSnapshot {
  /** The company's highest record version. */
  version: number;
  /** At least the changed records and their projects. */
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
}

function createPushState({ version, records, usages }: PushSnapshot): PushState {
  const itemCounts = new Map<string, number>();
  for (const usage of usages) {
    const usageKey = getUsageKey(usage);
    itemCounts.set(usageKey, (itemCounts.get(usageKey) ?? 0) + usage.itemCount);
  }
  const recordsById = new Map(records.map((stored) => [stored.record.id, stored]));
  return { version, recordsById, itemCounts };
}

function buildResult(changeId: string, stored: ServerRecord, loser?: AuthoredRecord): ChangeResult {
  const current = getVersionedRecord(stored);
  if (loser) return { status: 'conflict', changeId, current, loser };
  return { status: 'applied', changeId, current };
}

function applyChange(change: Change, state: PushState, context: PushContext): ChangeResult {
  const { changeId } = change;
  const { data: record, error } = syncedRecordSchema.safeParse(change.record);
  if (error) return { status: 'rejected', changeId, ...describeInvalidRecord(error) };

  const stored = state.recordsById.get(record.id);
  const project = state.recordsById.get(record.projectId)?.record;
  const resolution = resolveChange({ ...change, record }, stored, project, context);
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

  state.version += 1;
  const written = { ...resolution.winner, version: state.version, editVersion: state.version };
  state.recordsById.set(record.id, written);
  state.itemCounts.set(usageKey, itemCount);
  return buildResult(changeId, written, resolution.loser);
}

/** Decides `changes` in order. The caller stores the outcome atomically. */
export function resolvePush(
  changes: readonly Change[],
  snapshot: PushSnapshot,
  context: PushContext,
): PushOutcome {
  const state = createPushState(snapshot);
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
