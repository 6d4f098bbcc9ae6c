import type { AuthoredRecord, RejectionCode, SyncedRecord, VersionedRecord } from '@levelmark/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual, mapValues, omit } from 'es-toolkit';

import { applySyncResponse, evictContent, resetDatabaseEpoch, saveEdits } from './actions';
import {
  addUndeletedCopies,
  listDeletionsWithUnsentWork,
  listEditedDeletedSurveys,
} from './deletedSurveys';
import type { RecordEntry } from './entry';
import {
  applyChangeResult,
  applyEdit,
  applyServerRecord,
  clearRejection,
  dropPendingEdit,
  markSent,
  queueResend,
} from './entryTransitions';
import { listLocalWork, type Partitions, type RecordsState } from './partitions';
import { updateEntries, updateExistingEntries } from './updateEntries';

const PROJECT_REJECTION_CODES: (RejectionCode | undefined)[] = [
  'project_deleted',
  'project_not_found',
];

const initialState: RecordsState = { index: {}, content: {} };

/** The reducers read the plain state, because Immer would create a proxy for each entry that they visit. */
function getPlainState(draft: RecordsState): RecordsState {
  return original(draft);
}

/** Queues the edits that were rejected for a missing or deleted project again, once it is back. */
function requeueRejectedEdits(
  state: RecordsState,
  received: readonly VersionedRecord[],
): RecordsState {
  const projectIds = new Set(
    received
      .filter(({ record }) => record.recordType === 'project' && !record.deleted)
      .map(({ record }) => record.id),
  );
  if (projectIds.size === 0) return state;
  const rejected = [state.index, ...Object.values(state.content)]
    .flatMap((partitions) => listLocalWork(partitions))
    .filter(
      ({ record, pending }) =>
        projectIds.has(record.projectId) &&
        PROJECT_REJECTION_CODES.includes(pending?.rejection?.code),
    );
  return updateExistingEntries(state, rejected, clearRejection);
}

function setRemoteUrl(entry: RecordEntry, remoteUrl: string): RecordEntry {
  const { server } = entry;
  if (server?.record?.recordType === 'media')
    return { ...entry, server: { ...server, record: { ...server.record, remoteUrl } } };
  return entry.record.recordType === 'media'
    ? { ...entry, record: { ...entry.record, remoteUrl } }
    : entry;
}

function queueResends(partitions: Partitions): Partitions {
  return mapValues(partitions, (partition) => mapValues(partition, queueResend));
}

type RecordAction<Fields = unknown> = PayloadAction<{ record: SyncedRecord } & Fields>;
type RecordListAction<Fields = unknown> = PayloadAction<
  readonly ({ record: SyncedRecord } & Fields)[]
>;

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    addLoadedContent: (
      draft,
      { payload }: PayloadAction<{ projectId: string; partitions: Partitions }>,
    ) => {
      draft.content[payload.projectId] ??= payload.partitions;
    },
    unloadContent: (draft, { payload: projectIds }: PayloadAction<string[]>) => {
      draft.content = omit(getPlainState(draft).content, projectIds);
    },
    markChangesSent: (draft, { payload }: RecordListAction<{ changeId: string }>) =>
      updateExistingEntries(getPlainState(draft), payload, (entry, { changeId }) =>
        markSent(entry, changeId),
      ),
    retryEdits: (draft, { payload }: RecordListAction) =>
      updateExistingEntries(getPlainState(draft), payload, clearRejection),
    discardEdits: (draft, { payload }: RecordListAction) =>
      updateExistingEntries(getPlainState(draft), payload, dropPendingEdit),
    discardLocalWork: (draft, { payload }: RecordListAction) =>
      updateExistingEntries(getPlainState(draft), payload, (entry) =>
        dropPendingEdit({ ...entry, conflictCopies: undefined, file: undefined }),
      ),
    removeEntries: (draft, { payload }: RecordListAction) =>
      updateExistingEntries(getPlainState(draft), payload, () => undefined),
    removeConflictCopies: (draft, { payload }: PayloadAction<readonly AuthoredRecord[]>) =>
      updateExistingEntries(getPlainState(draft), payload, (entry, removedCopy) => {
        const copies = entry.conflictCopies?.filter((copy) => !isEqual(copy, removedCopy));
        return { ...entry, conflictCopies: copies?.length ? copies : undefined };
      }),
    /** Marks the file as present on the device, with all of its upload attempts left. */
    registerFile: (draft, { payload }: RecordAction) =>
      updateExistingEntries(getPlainState(draft), [payload], (entry) => ({
        ...entry,
        file: { failedUploadCount: 0 },
      })),
    countFailedUpload: (draft, { payload }: RecordAction) =>
      updateExistingEntries(getPlainState(draft), [payload], (entry) => ({
        ...entry,
        file: { failedUploadCount: (entry.file?.failedUploadCount ?? 0) + 1 },
      })),
    completeUpload: (draft, { payload }: RecordAction<{ remoteUrl: string }>) =>
      updateExistingEntries(getPlainState(draft), [payload], (entry) =>
        setRemoteUrl(entry, payload.remoteUrl),
      ),
  },
  extraReducers: (builder) => {
    builder.addCase(saveEdits, (draft, { payload }) => {
      const { index, content } = getPlainState(draft);
      const createdContent = Object.fromEntries(
        payload.createdProjectIds.map((projectId) => [projectId, {}]),
      );
      const edited = updateEntries(
        { index, content: { ...createdContent, ...content } },
        payload.edits,
        applyEdit,
      );
      return addUndeletedCopies(edited, listEditedDeletedSurveys(edited, payload.edits));
    });
    builder.addCase(applySyncResponse, (draft, { payload: { changes, response } }) => {
      const resultsByChangeId = new Map(
        response.results.map((result) => [result.changeId, result]),
      );
      const acknowledged = updateExistingEntries(
        getPlainState(draft),
        changes,
        (entry, { changeId }) => {
          const result = resultsByChangeId.get(changeId);
          return result ? applyChangeResult(entry, result) : entry;
        },
      );
      const pulled = updateEntries(acknowledged, response.records, applyServerRecord);
      const deletions = listDeletionsWithUnsentWork(getPlainState(draft), response.records);
      return requeueRejectedEdits(addUndeletedCopies(pulled, deletions), response.records);
    });
    builder.addCase(resetDatabaseEpoch, (draft) => {
      const { index, content } = getPlainState(draft);
      return { index: queueResends(index), content: mapValues(content, queueResends) };
    });
    builder.addCase(evictContent, (draft, { payload: projectId }) => {
      draft.content[projectId] = {};
    });
  },
});

export const recordActions = recordsSlice.actions;
