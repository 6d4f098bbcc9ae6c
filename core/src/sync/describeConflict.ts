import { union } from 'es-toolkit';

import { listSurveyNodes } from '../elevations/surveyNodes';
import { listWalls } from '../geometry/walls';
import { getSurveyId, type SurveyContent } from '../records/content';
import type { PlanItem } from '../records/planItem';
import type { SyncedRecord } from '../records/syncedRecord';
import { formatCalendarDate } from '../units/dates';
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
  survey: 'Survey details',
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
    case 'planItem':
      return `${PLAN_ITEM_NAMES[record.kind]} ${record.label}`.trim();
    case 'correction':
      return `Correction “${record.name}”`;
    case 'photoPin':
      return `Photo pin ${record.pinNumber}`;
    default:
      return RECORD_NAMES[record.recordType];
  }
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
  const survey = findSurveyContent(current, context.content.surveys)?.survey;
  return {
    title: formatRecordName(current, context.content.surveys),
    subtitle: survey && `${survey.areaName} · ${formatCalendarDate(survey.date)}`,
    differences,
  };
}
