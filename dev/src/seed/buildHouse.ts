import {
  applySurveyEdit,
  buildProjectContent,
  buildSurveyContent,
  type CompanyData,
  createCorrection,
  createFirstSurvey,
  createFollowUpSurvey,
  createSurveyRecordBase,
  type CreationContext,
  getCalendarDate,
  getPositionNodeId,
  listSurveyRecords,
  type Media,
  MM_PER_INCH,
  type PhotoPin,
  type Project,
  type ProjectContent,
  type SiteConditions,
  type Survey,
  type SurveyContent,
  type SyncedRecord,
} from '@levelmark/core';
import { subDays } from 'date-fns';

import { buildDrawingRecords, convertFromFeet } from './drawingRecords';
import type { HouseDefinition, PhotoSubject, SurveyDefinition } from './houseDefinition';
import { buildMeasurementRecords } from './measurementRecords';

export const PHOTO_SIZE = { widthPx: 1200, heightPx: 900 };
const CARPET = { name: 'Carpet', offsetMm: 0.3 * MM_PER_INCH };
const CALIBRATION_AGE_DAYS = 66;
const RAINFALL_PERIOD_DAYS = 90;
const SITE_DATA_LAG_DAYS = 3;

export interface SeedContext {
  companyData: CompanyData;
  /** Survey dates count back from this instant. */
  now: Date;
}

export interface SeedHouse {
  /** In an order that the server accepts. */
  records: SyncedRecord[];
  content: ProjectContent;
  /** What `drawPhoto` draws for each media record. */
  photos: { media: Media; subject: PhotoSubject }[];
}

function startSurvey(
  house: HouseDefinition,
  earlier: SurveyContent | undefined,
  { symbols }: CompanyData,
  context: CreationContext,
): SurveyContent {
  if (earlier) {
    const { survey, records } = createFollowUpSurvey(earlier, earlier.corrections, context);
    return buildSurveyContent(survey, records);
  }
  const survey: Survey = {
    ...createFirstSurvey(house.id, house.areaName, context),
    referenceNodeId:
      house.reference && getPositionNodeId(convertFromFeet(house.reference.position)),
    referenceNote: house.reference?.note ?? '',
  };
  const records = buildDrawingRecords(house, survey, symbols, context.createId);
  if (house.rooms.some(({ hasCarpet }) => hasCarpet))
    records.push(createCorrection(survey, context.createId(), CARPET));
  return buildSurveyContent(survey, records);
}

function buildPins(
  definition: SurveyDefinition,
  survey: Survey,
  { company, createId }: CreationContext,
): { pin: PhotoPin; photos: SeedHouse['photos'] }[] {
  const createMedia = (): Media => ({
    recordType: 'media',
    id: createId(),
    projectId: survey.projectId,
    updatedAt: survey.createdAt,
    deleted: false,
    companyId: company.id,
    kind: 'photo',
    contentType: 'image/jpeg',
    byteCount: 0,
    ...PHOTO_SIZE,
  });
  return definition.pins.map(({ position, subjects, ...fields }, index) => {
    const photos = subjects.map((subject) => ({ media: createMedia(), subject }));
    const pin: PhotoPin = {
      recordType: 'photoPin',
      ...createSurveyRecordBase(survey, createId()),
      ...convertFromFeet(position),
      ...fields,
      pinNumber: index + 1,
      mediaIds: photos.map(({ media }) => media.id),
    };
    return { pin, photos };
  });
}

function buildSiteConditions(
  { id, details: { lat, lng }, soil }: HouseDefinition,
  { weather }: SurveyDefinition,
  { now, createId }: CreationContext,
): SiteConditions[] {
  if (!weather || !soil || lat === undefined || lng === undefined) return [];
  const { droughtCategory, ...rainfall } = weather;
  const endDate = getCalendarDate(subDays(now, SITE_DATA_LAG_DAYS));
  const startDate = getCalendarDate(subDays(now, SITE_DATA_LAG_DAYS + RAINFALL_PERIOD_DAYS - 1));
  return [
    {
      recordType: 'siteConditions',
      id: createId(),
      projectId: id,
      updatedAt: now.getTime(),
      deleted: false,
      fetchedAt: now.getTime(),
      lat,
      lng,
      rainfallBalanceMm: rainfall.precipitationMm - rainfall.evapotranspirationMm,
      rainfallPeriod: { ...rainfall, startDate, endDate },
      ...soil,
      droughtCategory,
      droughtMapDate: endDate,
      sourceNote: 'Sample values for development.',
    },
  ];
}

/** Builds every record of `house`. Equal arguments give equal records, ids included. */
export function buildHouse(house: HouseDefinition, { companyData, now }: SeedContext): SeedHouse {
  const { company, members, equipment } = companyData;
  const member = members.find(({ role }) => role === 'field');
  if (!member) throw new Error(`Company ${company.id} must have a member with the role "field"`);
  let idCount = 0;
  const createId = (): string => `${house.id}-${String(++idCount).padStart(3, '0')}`;

  const contentRecords: SyncedRecord[] = [];
  const photos: SeedHouse['photos'] = [];
  let latest: SurveyContent | undefined;
  for (const definition of house.surveys) {
    const context = { company, member, createId, now: subDays(now, definition.ageDays) };
    const started = startSurvey(house, latest, companyData, context);
    const pins = buildPins(definition, started.survey, context);
    const survey: Survey = {
      ...started.survey,
      status: definition.status,
      equipmentId: equipment[0]?.id,
      equipmentCalibratedOn: getCalendarDate(subDays(context.now, CALIBRATION_AGE_DAYS)),
    };
    latest = applySurveyEdit(started, [
      survey,
      ...buildMeasurementRecords(house, definition, started),
      ...pins.map(({ pin }) => pin),
    ]);
    photos.push(...pins.flatMap((pin) => pin.photos));
    contentRecords.push(
      ...listSurveyRecords(latest).map((record) => ({ ...record, updatedAt: survey.createdAt })),
      ...buildSiteConditions(house, definition, context),
    );
  }

  const project: Project = {
    ...house.details,
    recordType: 'project',
    id: house.id,
    projectId: house.id,
    updatedAt: latest?.survey.createdAt ?? now.getTime(),
    deleted: false,
    companyId: company.id,
    createdBy: member.id,
    assigneeId: house.isAssigned ? member.id : undefined,
  };
  const records = [project, ...contentRecords, ...photos.map(({ media }) => media)];
  return { records, content: buildProjectContent(project, records), photos };
}
