import { getCalendarDate } from '../units/dates';
import type { Company, Member } from './company';
import type { Project } from './project';
import type { Survey } from './survey';
import type { CreateId } from './syncedRecord';

const DEFAULT_AREA_NAME = 'Main floor';

export interface CreationContext {
  company: Company;
  member: Member;
  now: Date;
  createId: CreateId;
}

export type ProjectDetails = Pick<
  Project,
  'clientName' | 'address' | 'homeownerEmail' | 'notes' | 'assigneeId' | 'lat' | 'lng'
>;

/** Creates an empty survey that starts a new series. */
export function createFirstSurvey(
  projectId: string,
  areaName: string,
  { company, member, now, createId }: CreationContext,
): Survey {
  const id = createId();
  return {
    recordType: 'survey',
    id,
    projectId,
    updatedAt: 0,
    deleted: false,
    date: getCalendarDate(now),
    createdAt: now.getTime(),
    seriesId: id,
    areaName,
    referenceNote: '',
    gridSpacingM: company.gridSpacingM,
    status: 'draft',
    technicianId: member.id,
  };
}

export function createProjectWithSurvey(
  details: ProjectDetails,
  context: CreationContext,
): { project: Project; survey: Survey } {
  const id = context.createId();
  const project: Project = {
    ...details,
    recordType: 'project',
    id,
    projectId: id,
    updatedAt: 0,
    deleted: false,
    companyId: context.company.id,
    createdBy: context.member.id,
  };
  const survey = createFirstSurvey(id, DEFAULT_AREA_NAME, context);
  return { project, survey: { ...survey, technicianId: details.assigneeId ?? context.member.id } };
}
