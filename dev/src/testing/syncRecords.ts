import { randomUUID } from 'node:crypto';

import {
  type CreateId,
  createProjectWithSurvey,
  createSurveyRecordBase,
  getPositionNodeId,
  getReadingId,
  type PhotoPin,
  type PlanItem,
  type Project,
  type ProjectDetails,
  type Reading,
  type Survey,
} from '@levelmark/core';

import { ACCOUNTS } from '../accounts';
import { SEED_IDS } from '../seed/companies';
import { SAMPLE_COMPANY_DATA, SAMPLE_NOW } from '../seed/sampleCompany';

const GRID_COLUMN_COUNT = 100;

export function buildProject(
  details: Partial<ProjectDetails> = {},
  createId: CreateId = randomUUID,
): { project: Project; survey: Survey } {
  const { company } = SAMPLE_COMPANY_DATA;
  const member = {
    ...ACCOUNTS.field,
    id: SEED_IDS.members.field,
    companyId: company.id,
    name: '',
    active: true,
  };
  return createProjectWithSurvey(
    { clientName: 'Test client', address: '', notes: '', ...details },
    { company, member, now: SAMPLE_NOW, createId },
  );
}

/** A reading on a 1 m grid, whose nodes are counted row by row. */
export function buildReading(survey: Survey, nodeIndex: number, valueMm: number): Reading {
  const x = 1 + (nodeIndex % GRID_COLUMN_COUNT);
  const y = Math.floor(nodeIndex / GRID_COLUMN_COUNT);
  const nodeId = getPositionNodeId({ x, y });
  return {
    ...createSurveyRecordBase(survey, getReadingId(survey.id, nodeId)),
    recordType: 'reading',
    nodeId,
    referenceNodeId: getPositionNodeId({ x: 0, y: 0 }),
    gridX: x,
    gridY: y,
    x,
    y,
    valueMm,
  };
}

export function buildCrack(survey: Survey, id: string, label: string): PlanItem {
  return {
    ...createSurveyRecordBase(survey, id),
    recordType: 'planItem',
    kind: 'crack',
    points: [{ x: 1, y: 1 }],
    label,
  };
}

export function buildPhotoPin(survey: Survey, id: string, mediaIds: string[]): PhotoPin {
  return {
    ...createSurveyRecordBase(survey, id),
    recordType: 'photoPin',
    pinNumber: 1,
    x: 1,
    y: 1,
    caption: '',
    tags: [],
    mediaIds,
  };
}
