import { meanBy } from 'es-toolkit';

import { formatNodeName, listSurveyNodes } from '../elevations/surveyNodes';
import { getPolygonArea } from '../geometry/polygon';
import { listWalls } from '../geometry/walls';
import type { CompanyData, UnitSystem } from '../records/company';
import type { ProjectContent } from '../records/content';
import type { Point } from '../records/fields';
import type { Plan } from '../records/plan';
import { CRACK_TYPE_LABELS, type PlanItem } from '../records/planItem';
import type { Project } from '../records/project';
import { type Survey, SURVEY_STATUS_LABELS } from '../records/survey';
import type { SyncedRecord } from '../records/syncedRecord';
import { formatCoordinates, getProjectCoordinates } from '../site/coordinates';
import { formatCrackWidth } from '../units/crackWidth';
import { formatCalendarDate } from '../units/dates';
import { formatArea, formatCount, formatElevation, formatLength } from '../units/format';
import { formatProfileType, formatStationDistance } from '../walls/profileText';

const DOOR_SWING_LABELS = {
  startLeft: 'First hinge, opens left',
  startRight: 'First hinge, opens right',
  endLeft: 'Second hinge, opens left',
  endRight: 'Second hinge, opens right',
};

export interface DescriptionContext {
  content: ProjectContent;
  companyData: CompanyData;
  units: UnitSystem;
}

/** Displayed values by label. An unset field is undefined. */
type RecordFields = Record<string, string | undefined>;

function formatOptional<Value>(
  value: Value | undefined,
  format: (value: Value) => string,
): string | undefined {
  return value === undefined ? undefined : format(value);
}

function formatAngle(angleDeg: number): string {
  return `${Math.round(angleDeg)}°`;
}

function formatPosition(points: readonly Point[], units: UnitSystem): string {
  const x = meanBy(points, (point) => point.x);
  const y = meanBy(points, (point) => point.y);
  return `${formatLength(Math.abs(x), units)} ${x < 0 ? 'left' : 'right'}, ${formatLength(Math.abs(y), units)} ${y < 0 ? 'up' : 'down'}`;
}

function findName(
  items: readonly { id: string; name: string }[],
  id: string | undefined,
): string | undefined {
  return items.find((item) => item.id === id)?.name;
}

function listProjectFields(project: Project, { companyData }: DescriptionContext): RecordFields {
  return {
    Client: project.clientName,
    Address: project.address,
    Email: project.homeownerEmail,
    Notes: project.notes,
    'Assigned to': findName(companyData.members, project.assigneeId),
    Location: formatOptional(getProjectCoordinates(project), formatCoordinates),
  };
}

function listSurveyFields(
  survey: Survey,
  { content, companyData, units }: DescriptionContext,
): RecordFields {
  const surveyContent = content.surveys.find((other) => other.survey.id === survey.id);
  const reference =
    surveyContent &&
    listSurveyNodes({ ...surveyContent, survey }).find(
      ({ nodeId }) => nodeId === survey.referenceNodeId,
    );
  return {
    Area: survey.areaName,
    Date: formatCalendarDate(survey.date),
    Status: SURVEY_STATUS_LABELS[survey.status],
    Reference: formatOptional(reference, formatNodeName),
    'Reference note': survey.referenceNote,
    'Grid spacing': formatLength(survey.gridSpacingM, units),
    Technician: findName(companyData.members, survey.technicianId),
    Equipment: findName(companyData.equipment, survey.equipmentId),
  };
}

function listPlanFields(
  { outline, underlay, northAngleDeg }: Plan,
  units: UnitSystem,
): RecordFields {
  return {
    Outline:
      outline.length > 0
        ? `${formatCount(outline.length, 'wall')}, ${formatArea(getPolygonArea(outline), units)}`
        : undefined,
    ...Object.fromEntries(
      listWalls(outline).map((wall) => [`Wall ${wall.label}`, formatLength(wall.lengthM, units)]),
    ),
    'Imported image': formatOptional(
      underlay,
      ({ widthPx, scaleMPerPx, opacity }) =>
        `${formatLength(widthPx * scaleMPerPx, units)} wide, ${Math.round(opacity * 100)}% opacity`,
    ),
    North: formatOptional(northAngleDeg, formatAngle),
  };
}

function listPlanItemFields(
  item: PlanItem,
  { companyData, units }: DescriptionContext,
): RecordFields {
  return {
    // A crack's label is its number, which is the same whichever version is selected.
    Name: item.kind === 'crack' ? undefined : item.label,
    Note: item.text,
    Symbol: findName(companyData.symbols, item.symbolId),
    Type: item.crackType && CRACK_TYPE_LABELS[item.crackType],
    Width: formatOptional(item.widthMm, (widthMm) => formatCrackWidth(widthMm, units)),
    Length: formatOptional(item.lengthM, (lengthM) => formatLength(lengthM, units)),
    Position: formatPosition(item.points, units),
    Rotation: formatOptional(item.rotationDeg, formatAngle),
    Swing: item.doorSwing && DOOR_SWING_LABELS[item.doorSwing],
    Topo: item.isExcludedFromTopo ? 'Left out' : 'Included',
  };
}

function listTypeFields(record: SyncedRecord, context: DescriptionContext): RecordFields {
  const { content, units } = context;
  switch (record.recordType) {
    case 'project':
      return listProjectFields(record, context);
    case 'survey':
      return listSurveyFields(record, context);
    case 'plan':
      return listPlanFields(record, units);
    case 'planItem':
      return listPlanItemFields(record, context);
    case 'reading':
      return {
        Value: formatElevation(record.valueMm, units),
        Correction: findName(
          content.surveys.flatMap(({ corrections }) => corrections),
          record.correctionId,
        ),
      };
    case 'correction':
      return { Name: record.name, Height: formatElevation(record.offsetMm, units) };
    case 'wallProfile':
      return {
        Type: formatProfileType(record, units),
        ...Object.fromEntries(
          record.stations.map(({ distM, valueMm }) => [
            `At ${formatStationDistance(distM, units)}`,
            formatElevation(valueMm, units),
          ]),
        ),
      };
    case 'photoPin':
      return {
        Caption: record.caption,
        Tags: record.tags.join(', '),
        Photos: formatCount(record.mediaIds.length, 'photo'),
        Position: formatPosition([record], units),
      };
    default:
      return {};
  }
}

export function listRecordFields(record: SyncedRecord, context: DescriptionContext): RecordFields {
  return { State: record.deleted ? 'Deleted' : 'Kept', ...listTypeFields(record, context) };
}
