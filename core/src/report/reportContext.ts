import { compact } from 'es-toolkit';

import { isPointInPolygon } from '../geometry/polygon';
import { findRoomAt } from '../plan/drawing';
import type { CompanyData, UnitSystem } from '../records/company';
import type { ProjectContent, SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { ReportSection } from '../records/report';
import type { Survey } from '../records/survey';
import { formatCalendarDate } from '../units/dates';
import type { ReportSeries } from './choices';

const NOT_RECORDED_TEXT = 'Not recorded';

/** What every section of the report is built from. */
export interface ReportContext extends CompanyData {
  content: ProjectContent;
  units: UnitSystem;
  sections: readonly ReportSection[];
  allSeries: readonly ReportSeries[];
  /** The chosen surveys, series by series, the latest of each first. */
  surveys: readonly SurveyContent[];
  latestSurvey: SurveyContent;
  /** The width of a page between its margins. */
  widthPx: number;
  /** The height that is left on a page below a section's title. */
  maxBlockHeightPx: number;
}

export interface SurveyCredentials {
  technician: string;
  instrument: string;
  /** Empty without a serial number. */
  serial: string;
  calibrationDate: string;
}

export function formatSurveyLabel({ areaName, date }: Survey): string {
  return compact([areaName.trim(), formatCalendarDate(date)]).join(' · ');
}

/** Returns the room at `point`, `Outside`, or an empty string in a part that has no name. */
export function describeLocation(point: Point, { plan, planItems }: SurveyContent): string {
  const room = findRoomAt(point, planItems);
  if (room) return room.label;
  return plan.outline.length === 0 || isPointInPolygon(point, plan.outline) ? '' : 'Outside';
}

export function getSurveyCredentials(survey: Survey, companyData: CompanyData): SurveyCredentials {
  const technician = companyData.members.find(({ id }) => id === survey.technicianId);
  const instrument = companyData.equipment.find(({ id }) => id === survey.equipmentId);
  const calibratedOn = survey.equipmentCalibratedOn;
  return {
    technician: technician?.name ?? NOT_RECORDED_TEXT,
    instrument: instrument?.name ?? NOT_RECORDED_TEXT,
    serial: instrument?.serial ? `Serial ${instrument.serial}` : '',
    calibrationDate:
      calibratedOn === undefined ? NOT_RECORDED_TEXT : formatCalendarDate(calibratedOn),
  };
}
