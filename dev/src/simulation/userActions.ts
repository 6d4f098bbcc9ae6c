import {
  createFollowUpSurvey,
  createPhotoPin,
  getNextCrackLabel,
  isNumberedItem,
  type ProjectContent,
  type SurveyContent,
} from '@levelmark/core';
import { checkpointActions } from '@levelmark/mobile/services/store/checkpointSlice';
import { createContentSelector } from '@levelmark/mobile/services/store/contentSelectors';
import { selectConflicts } from '@levelmark/mobile/services/store/localWorkSelectors';
import {
  type IndexedProject,
  selectIndexedProjects,
} from '@levelmark/mobile/services/store/projectSelectors';
import {
  keepCurrentVersions,
  restoreConflictCopy,
} from '@levelmark/mobile/services/sync/conflicts';

import { buildCrack, buildProject, buildReading } from '../testing/syncRecords';
import { readEditNumber } from './editLog';
import { type ActionContext, listDeviceRecords, logDeletion, saveLoggedEdit } from './loggedEdits';

// Few projects, surveys and nodes, so that devices often edit the same record.
const MAX_PROJECT_COUNT = 2;
const MAX_SURVEY_COUNT = 2;
const NODE_COUNT = 2;

type ProjectAction = (context: ActionContext, projectContent: ProjectContent) => Promise<void>;
type SurveyAction = (
  context: ActionContext,
  content: SurveyContent,
  surveys: SurveyContent[],
) => Promise<void>;

export function createProject(context: ActionContext): Promise<void> {
  const { project, survey } = buildProject({}, context.session.createId);
  return saveLoggedEdit(context, [project, survey]);
}

export function restoreProject(context: ActionContext, { project }: IndexedProject): Promise<void> {
  return saveLoggedEdit(context, [{ ...project, deleted: false, deletedAt: undefined }], {
    isRestore: true,
  });
}

const editProject: ProjectAction = (context, { project }) =>
  saveLoggedEdit(context, [{ ...project, deleted: context.random.pickBoolean(0.4) }]);

const restoreSurvey: ProjectAction = async (context, { project }) => {
  const survey = listDeviceRecords(context, project).find(
    ({ recordType, deleted }) => recordType === 'survey' && deleted,
  );
  if (survey) await saveLoggedEdit(context, [{ ...survey, deleted: false }]);
};

const resolveConflict: ProjectAction = async (context, { project }) => {
  const { session, random, log } = context;
  const conflict = random.pickItem(selectConflicts(session.replica.store.getState(), project.id));
  if (!conflict) return;
  const { current, copy } = conflict;
  const isRestored = random.pickBoolean(0.5);
  log.dismissedNumbers.push(readEditNumber((isRestored ? current : copy).record));
  logDeletion(context, (isRestored ? copy : current).record);
  if (isRestored) restoreConflictCopy(session, conflict);
  else keepCurrentVersions(session, [conflict]);
  await session.replica.flushWrites();
};

const editReading: SurveyAction = (context, { survey }) => {
  const reading = buildReading(survey, context.random.pickIndex(NODE_COUNT), 0);
  return saveLoggedEdit(context, [{ ...reading, deleted: context.random.pickBoolean(0.2) }]);
};

const editSurvey: SurveyAction = (context, { survey }) =>
  saveLoggedEdit(context, [{ ...survey, deleted: context.random.pickBoolean(0.5) }]);

const addFollowUp: SurveyAction = async (context, content, surveys) => {
  if (surveys.length >= MAX_SURVEY_COUNT || content.planItems.length === 0) return;
  const { replica, getNowMs, createId } = context.session;
  const { member, companyData } = replica.store.getState().account;
  const creationContext = {
    member,
    company: companyData.company,
    now: new Date(getNowMs()),
    createId,
  };
  const { records } = createFollowUpSurvey(content, [], creationContext);
  // A plan has no field for an edit number.
  await saveLoggedEdit(
    context,
    records.filter(({ recordType }) => recordType !== 'plan'),
  );
};

const addCrack: SurveyAction = (context, content, surveys) =>
  saveLoggedEdit(context, [
    buildCrack(content.survey, context.session.createId(), getNextCrackLabel(content, surveys)),
  ]);

const addPhoto: SurveyAction = async (context, content) => {
  const { adapters, mediaService, createId } = context.session;
  const media = await mediaService.importImage(
    content.survey.projectId,
    'photo',
    await adapters.fileSystem.writeTemporaryFile('photo.jpg', context.photoBytes),
  );
  const pin = createPhotoPin(content, createId(), { x: 1, y: 1 });
  await saveLoggedEdit(context, [media, { ...pin, mediaIds: [media.id] }]);
};

/** Edits or deletes a crack or pin, or undoes its deletion. */
const editNumberedItem: SurveyAction = async (context, { survey }) => {
  const { random } = context;
  const item = random.pickItem(listDeviceRecords(context, survey).filter(isNumberedItem));
  if (item) await saveLoggedEdit(context, [{ ...item, deleted: random.pickBoolean(0.4) }]);
};

const PROJECT_ACTIONS = [editProject, editProject, restoreSurvey, resolveConflict];
const SURVEY_ACTIONS = [
  editReading,
  editReading,
  editSurvey,
  addFollowUp,
  addCrack,
  addCrack,
  addPhoto,
  editNumberedItem,
  editNumberedItem,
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
  await withContent([projectId], async () => {
    const projectContent = createContentSelector(projectId)(store.getState());
    if (!projectContent) return;
    const content = random.pickItem(projectContent.surveys);
    if (content && random.pickBoolean(0.7))
      await random.pickItem(SURVEY_ACTIONS)?.(context, content, projectContent.surveys);
    else await random.pickItem(PROJECT_ACTIONS)?.(context, projectContent);
  });
}
