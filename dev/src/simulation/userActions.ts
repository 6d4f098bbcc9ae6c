import type { Survey, SyncedRecord } from '@levelmark/core';
import type { MemberSession } from '@levelmark/mobile/services/session/memberSession';
import { selectConflicts } from '@levelmark/mobile/services/store/localWorkSelectors';
import { findEntry } from '@levelmark/mobile/services/store/partitions';
import {
  type IndexedProject,
  selectIndexedProjects,
  selectIsOnDevice,
} from '@levelmark/mobile/services/store/projectSelectors';
import { checkpointActions } from '@levelmark/mobile/services/store/checkpointSlice';
import {
  keepCurrentVersions,
  restoreConflictCopy,
} from '@levelmark/mobile/services/sync/conflicts';

import { buildPhotoPin, buildProject, buildReading } from '../testing/syncRecords';
import { type EditLog, readEditNumber, writeEditNumber } from './editLog';
import type { Random } from './random';

// Few projects and nodes, so that devices often edit the same record.
const MAX_PROJECT_COUNT = 2;
const NODE_COUNT = 2;

export interface ActionContext {
  session: MemberSession;
  random: Random;
  log: EditLog;
  photoBytes: Uint8Array<ArrayBuffer>;
}

type ProjectAction = (
  context: ActionContext,
  indexed: IndexedProject,
  survey: Survey,
) => Promise<void>;

async function saveLoggedEdit(
  { session, log }: ActionContext,
  records: SyncedRecord[],
  options?: { isRestore: boolean },
): Promise<void> {
  const edit = records.map((record) => {
    if (record.recordType === 'media') return record;
    const seen = findEntry(session.replica.store.getState().records, record)?.record;
    log.replacedNumbers.push(seen ? [readEditNumber(seen)] : []);
    return writeEditNumber(record, log.replacedNumbers.length - 1);
  });
  session.saveRecords(edit, options);
  await session.replica.flushWrites();
  for (const record of edit) {
    if (record.recordType === 'media') log.acceptedMediaIds.push(record.id);
    else log.acceptedNumbers.push(readEditNumber(record));
  }
}

export function createProject(context: ActionContext): Promise<void> {
  const { project, survey } = buildProject({}, context.session.createId);
  return saveLoggedEdit(context, [project, survey]);
}

export function restoreProject(context: ActionContext, { project }: IndexedProject): Promise<void> {
  return saveLoggedEdit(context, [{ ...project, deleted: false, deletedAt: undefined }], {
    isRestore: true,
  });
}

const editReading: ProjectAction = (context, _indexed, survey) => {
  const reading = buildReading(survey, context.random.pickIndex(NODE_COUNT), 0);
  return saveLoggedEdit(context, [{ ...reading, deleted: context.random.pickBoolean(0.2) }]);
};

const editSurvey: ProjectAction = (context, _indexed, survey) => saveLoggedEdit(context, [survey]);

const editProject: ProjectAction = (context, { project }) =>
  saveLoggedEdit(context, [{ ...project, deleted: context.random.pickBoolean(0.4) }]);

const addPhoto: ProjectAction = async (context, { project }, survey) => {
  const { adapters, mediaService, createId } = context.session;
  const media = await mediaService.importImage(
    project.id,
    'photo',
    await adapters.fileSystem.writeTemporaryFile('photo.jpg', context.photoBytes),
  );
  await saveLoggedEdit(context, [media, buildPhotoPin(survey, createId(), [media.id])]);
};

const resolveConflict: ProjectAction = async ({ session, random, log }, { project }) => {
  const conflict = random.pickItem(selectConflicts(session.replica.store.getState(), project.id));
  if (!conflict) return;
  const isRestored = random.pickBoolean(0.5);
  log.dismissedNumbers.push(readEditNumber((isRestored ? conflict.current : conflict.copy).record));
  if (isRestored) restoreConflictCopy(session, conflict);
  else keepCurrentVersions(session, [conflict]);
  await session.replica.flushWrites();
};

const PROJECT_ACTIONS = [
  editReading,
  editReading,
  editReading,
  editSurvey,
  editProject,
  editProject,
  addPhoto,
  resolveConflict,
];

/** Does one thing that the screens allow in the device's current state. */
export async function runUserAction(context: ActionContext): Promise<void> {
  const { random } = context;
  const { store, withContent, flushWrites } = context.session.replica;
  const projects = selectIndexedProjects(store.getState());
  const indexed = random.pickItem(projects);
  if (!indexed || (projects.length < MAX_PROJECT_COUNT && random.pickBoolean(0.1)))
    return createProject(context);
  if (indexed.isDeleted) return restoreProject(context, indexed);

  const projectId = indexed.project.id;
  store.dispatch(checkpointActions.markProjectOpened(projectId));
  await flushWrites();
  const survey = random.pickItem(indexed.surveys);
  const runAction = random.pickItem(PROJECT_ACTIONS);
  if (survey && runAction && selectIsOnDevice(store.getState(), projectId))
    await withContent([projectId], () => runAction(context, indexed, survey));
}
