import { xor } from 'es-toolkit';

import { computeElevations } from '../elevations/computeElevations';
import type { ProjectContent, SurveyContent } from '../records/content';
import { MAX_SURVEYS_PER_REPORT, type ReportSection, reportSectionSchema } from '../records/report';
import { getProjectCoordinates } from '../site/coordinates';
import { findSurveySiteConditions } from '../site/selectSiteConditions';
import { MIN_TOPO_READING_COUNT, TOO_FEW_READINGS_MESSAGE } from '../topo/topoMap';
import {
  groupSurveysBySeries,
  hasOutline,
  listSelectedSurveys,
  type ReportChoices,
} from './choices';

const SECTION_LABELS: Record<ReportSection, string> = {
  plan: 'Plan',
  topo: 'Topo and change',
  wallProfiles: 'Wall profiles',
  photos: 'Photos',
  siteConditions: 'Site conditions',
  disclaimer: 'Disclaimer',
};

export interface ReportSectionOption {
  section: ReportSection;
  label: string;
  isIncluded: boolean;
  isRequired: boolean;
  /** Why the chosen surveys cannot fill this section, in the user's words. */
  unavailableReason?: string;
}

function hasHeatMap(content: SurveyContent): boolean {
  const points = computeElevations(content).filter(({ isExcluded }) => !isExcluded);
  return hasOutline(content) && points.length >= MIN_TOPO_READING_COUNT;
}

function hasWallReadings({ wallProfiles }: SurveyContent): boolean {
  return wallProfiles.some(({ stations }) => stations.length > 0);
}

function hasPhotos({ photoPins }: SurveyContent): boolean {
  return photoPins.some(({ mediaIds }) => mediaIds.length > 0);
}

function findSiteConditionsReason(
  content: ProjectContent,
  latest: SurveyContent | undefined,
): string | undefined {
  if (!getProjectCoordinates(content.project)) return 'Add a location to the project';
  return latest && findSurveySiteConditions(content, latest.survey) ? undefined : 'Not fetched yet';
}

function findUnavailableReason(
  section: ReportSection,
  surveys: readonly SurveyContent[],
  content: ProjectContent,
): string | undefined {
  switch (section) {
    case 'plan':
      return groupSurveysBySeries(surveys).some(({ latest }) => hasOutline(latest))
        ? undefined
        : 'No outline drawn';
    case 'topo':
      return surveys.some(hasHeatMap) ? undefined : TOO_FEW_READINGS_MESSAGE;
    case 'wallProfiles':
      return surveys.some(hasWallReadings) ? undefined : 'No walls measured';
    case 'photos':
      return surveys.some(hasPhotos) ? undefined : 'No photos pinned';
    case 'siteConditions':
      return findSiteConditionsReason(content, surveys.at(-1));
    case 'disclaimer':
      return undefined;
  }
}

export function listReportSectionOptions(
  content: ProjectContent,
  choices: ReportChoices,
): ReportSectionOption[] {
  const surveys = listSelectedSurveys(content, choices.surveyIds);
  return reportSectionSchema.options.map((section) => {
    const unavailableReason = findUnavailableReason(section, surveys, content);
    const isRequired = section === 'disclaimer';
    const isIncluded =
      isRequired || (unavailableReason === undefined && choices.sections.includes(section));
    return { section, label: SECTION_LABELS[section], isIncluded, isRequired, unavailableReason };
  });
}

/** Returns the sections that are both chosen and available. */
export function listIncludedSections(
  content: ProjectContent,
  choices: ReportChoices,
): ReportSection[] {
  return listReportSectionOptions(content, choices)
    .filter(({ isIncluded }) => isIncluded)
    .map(({ section }) => section);
}

export function toggleReportSection(choices: ReportChoices, section: ReportSection): ReportChoices {
  return { ...choices, sections: xor(choices.sections, [section]) };
}

/** Returns why `choices` cannot make a report, in the user's words. */
export function findReportChoicesError(
  content: ProjectContent,
  choices: ReportChoices,
): string | null {
  const surveyCount = listSelectedSurveys(content, choices.surveyIds).length;
  if (surveyCount === 0) return 'Choose at least one survey.';
  if (surveyCount > MAX_SURVEYS_PER_REPORT) {
    return `Choose at most ${MAX_SURVEYS_PER_REPORT} surveys.`;
  }
  const options = listReportSectionOptions(content, choices).filter(
    ({ isRequired }) => !isRequired,
  );
  // Site conditions are fetched automatically, so an empty survey can have them.
  const surveyOptions = options.filter(({ section }) => section !== 'siteConditions');
  if (surveyOptions.every(({ unavailableReason }) => unavailableReason !== undefined)) {
    return 'There is nothing to report yet. Open the survey and draw its outline first.';
  }
  return options.some(({ isIncluded }) => isIncluded) ? null : 'Turn on at least one section.';
}
