import { copyProjectRecords, type Project, type SyncedRecord } from '@levelmark/core';

import { deleteMediaFiles, getLocalPath, listMedia } from '../media/mediaFiles';
import type { MemberSession } from '../session/memberSession';
import { hasLocalWork, hasUnsentFile } from '../store/entry';
import { listProjectEntries } from '../store/partitions';
import { recordActions } from '../store/recordsSlice';

const ID_PREFIX_LENGTH = 8;

export function restoreProject(session: MemberSession, project: Project): void {
  session.saveRecords([{ ...project, deleted: false, deletedAt: undefined }], { isRestore: true });
}

/** Erases the edits, files and conflict copies of a project that exist only on this device. */
export async function discardLocalWork(session: MemberSession, projectId: string): Promise<void> {
  const { store, flushWrites } = session.replica;
  const entries = listProjectEntries(store.getState().records, projectId).filter(hasLocalWork);
  store.dispatch(recordActions.discardLocalWork(entries));
  await flushWrites();
  await deleteMediaFiles(session, entries.filter(hasUnsentFile));
}

/** Copies what the device holds of a purged `project` under new ids, and returns the new project's id. */
export function saveAsNewProject(session: MemberSession, project: Project): Promise<string> {
  const { store, withContent, flushWrites } = session.replica;
  const { fileSystem } = session.adapters;
  const idPrefix = `${session.createId().slice(0, ID_PREFIX_LENGTH)}-`;
  return withContent([project.id], async () => {
    const entries = listProjectEntries(store.getState().records, project.id);
    const records: SyncedRecord[] = entries
      .map(({ record }) => record)
      .filter(({ recordType }) => recordType !== 'project' && recordType !== 'media');
    for (const media of listMedia(entries)) {
      const uri = await fileSystem.findUri(getLocalPath(session, media));
      if (!uri) continue;
      await fileSystem.importFile(
        uri,
        getLocalPath(session, { ...media, id: idPrefix + media.id }),
      );
      records.push(media);
    }
    session.saveRecords(copyProjectRecords([{ ...project, deleted: false }, ...records], idPrefix));
    // The copy is stored before the original is erased.
    await flushWrites();
    await discardLocalWork(session, project.id);
    return idPrefix + project.id;
  });
}
