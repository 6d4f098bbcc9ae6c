import { capitalize, union } from 'es-toolkit';

import { listSurveyNodes } from '../elevations/surveyNodes';
import { listWalls } from '../geometry/walls';
import { mergePinPhotos } from '../photos/pinPhotos';
import { getSurveyId, type SurveyContent } from '../records/content';
import type { PlanItem } from '../records/planItem';
import { isIndexRecord, type SyncedRecord } from '../records/syncedRecord';
import { formatSurveyLabel } from '../report/reportContext';
import { type DescriptionContext, listRecordFields } from './recordFields';

const PLAN_ITEM_NAMES: Record<PlanItem['kind'], string> = {
  door: 'Door',
  room: 'Room',
  crack: 'Crack',
  symbol: 'Symbol',
  note: 'Note',
};
const RECORD_NAMES = {
  project: 'Project details',
  plan: 'Floor plan',
  media: 'File',
  siteConditions: 'Site conditions',
  report: 'Report',
};

export interface FieldDifference {
  label: string;
  currentText: string;
  copyText: string;
}

export interface ConflictDescription {
  /** What the record is, such as `Reading F4`. */
  title: string;
  /** The survey that the record belongs to. */
  subtitle?: string;
  /** What happened, when one version deletes a whole project or survey. */
  explanation?: string;
  /** The label of the button that keeps the current version. */
  keepLabel: string;
  differences: FieldDifference[];
}

function findSurveyContent(
  record: SyncedRecord,
  surveys: readonly SurveyContent[],
): SurveyContent | undefined {
  return surveys.find(({ survey }) => survey.id === (getSurveyId(record) ?? record.id));
}

/** Names a record for the user. `surveys` supplies the labels of nodes and walls. */
export function formatRecordName(
  record: SyncedRecord,
  surveys: readonly SurveyContent[] = [],
): string {
  const content = findSurveyContent(record, surveys);
  switch (record.recordType) {
    case 'reading': {
      const node =
        content && listSurveyNodes(content).find(({ nodeId }) => nodeId === record.nodeId);
      return node ? `Reading ${node.label}` : 'Reading';
    }
    case 'wallProfile': {
      const wall =
        content &&
        listWalls(content.plan.outline).find(({ wallKey }) => wallKey === record.wallKey);
      return wall ? `Wall ${wall.label} profile` : 'Wall profile';
    }
    case 'survey':
      return record.deleted ? 'Deleted survey' : 'Survey details';
    case 'planItem':
      if (record.kind === 'room' && record.label !== '') return `Room “${record.label}”`;
      return `${PLAN_ITEM_NAMES[record.kind]} ${record.label}`.trim();
    case 'correction':
      return `Correction “${record.name}”`;
    case 'photoPin':
      return `Photo pin ${record.pinNumber}`;
    default:
      return RECORD_NAMES[record.recordType];
  }
}

function describeDeletion(
  current: SyncedRecord,
  copy: SyncedRecord,
): Partial<ConflictDescription> | undefined {
  if (!isIndexRecord(current) || current.deleted === copy.deleted) return undefined;
  const noun = current.recordType;
  if (current.deleted) {
    return {
      title: `Deleted ${noun}`,
      explanation: `This ${noun} was deleted while someone worked on it. The other version brings it back with that work.`,
    };
  }
  return {
    title: `${capitalize(noun)} not deleted`,
    explanation: `This ${noun} was kept because it has work that the person deleting it had not seen.`,
    keepLabel: `Keep ${noun}`,
  };
}

/** Lists the fields in which a conflict `copy` differs from the `current` record. */
export function describeConflict(
  current: SyncedRecord,
  copy: SyncedRecord,
  context: DescriptionContext,
): ConflictDescription {
  const currentFields = listRecordFields(current, context);
  const copyFields = listRecordFields(copy, context);
  const differences = union(Object.keys(currentFields), Object.keys(copyFields))
    .filter((label) => currentFields[label] !== copyFields[label])
    .map((label) => ({
      label,
      currentText: currentFields[label] || 'None',
      copyText: copyFields[label] || 'None',
    }));
  if (mergePinPhotos(current, copy) !== current || mergePinPhotos(copy, current) !== copy) {
    const describeOutcome = ({ deleted }: SyncedRecord): string =>
      deleted ? 'Removes the pin' : 'Keeps the photos of both';
    differences.push({
      label: 'Choosing this',
      currentText: describeOutcome(current),
      copyText: describeOutcome(copy),
    });
  }
  const survey =
    current.recordType === 'survey'
      ? current
      : findSurveyContent(current, context.content.surveys)?.survey;
  return {
    title: formatRecordName(current, context.content.surveys),
    subtitle: survey && formatSurveyLabel(survey),
    differences,
    keepLabel: 'Keep current',
    ...describeDeletion(current, copy),
  };
}
