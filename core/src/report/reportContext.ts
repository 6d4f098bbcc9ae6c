import { compact } from 'es-toolkit';

import type { CompanyData, UnitSystem } from '../records/company';
import type { ProjectContent, SurveyContent } from '../records/content';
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

export interface SurveyProvenance {
  technician: string;
  instrument: string;
  /** Empty without a serial number. */
  serial: string;
  calibrationDate: string;
}

export function formatSurveyLabel({ areaName, date }: Survey): string {
  return compact([areaName.trim(), formatCalendarDate(date)]).join(' · ');
}

/** Dates the title of an earlier survey's page, which otherwise looks like the latest one's. */
export function formatSurveyTitle(
  title: string,
  content: SurveyContent,
  { allSeries }: ReportContext,
): string {
  const isLatest = allSeries.some(({ latest }) => latest === content);
  return isLatest ? title : `${title} from ${formatCalendarDate(content.survey.date)}`;
}

export function getSurveyProvenance(survey: Survey, companyData: CompanyData): SurveyProvenance {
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
