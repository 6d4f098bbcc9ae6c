import { xor } from 'es-toolkit';

import { computeElevations } from '../elevations/computeElevations';
import type { ProjectContent, SurveyContent } from '../records/content';
import { MAX_SURVEYS_PER_REPORT, type ReportSection, reportSectionSchema } from '../records/report';
import { listChosenSurveys, type ReportChoices } from './choices';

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

function findUnavailableReason(
  section: ReportSection,
  surveys: readonly SurveyContent[],
  content: ProjectContent,
): string | undefined {
  switch (section) {
    case 'plan':
      return surveys.some(({ plan }) => plan.outline.length > 0) ? undefined : 'No outline drawn';
    case 'topo':
      return surveys.some((survey) => computeElevations(survey).length >= 4)
        ? undefined
        : 'Add at least 4 readings';
    case 'wallProfiles':
      return surveys.some(({ wallProfiles }) =>
        wallProfiles.some(({ stations }) => stations.length > 0),
      )
        ? undefined
        : 'No walls measured';
    case 'photos':
      return surveys.some(({ photoPins }) => photoPins.some(({ mediaIds }) => mediaIds.length > 0))
        ? undefined
        : 'No photos pinned';
    case 'siteConditions':
      return content.siteConditions.length > 0 ? undefined : 'Not fetched for this survey';
    case 'disclaimer':
      return undefined;
  }
}

export function listReportSectionOptions(
  content: ProjectContent,
  choices: ReportChoices,
): ReportSectionOption[] {
  const surveys = listChosenSurveys(content, choices.surveyIds);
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
export function findReportChoicesProblem(
  content: ProjectContent,
  choices: ReportChoices,
): string | null {
  const surveyCount = listChosenSurveys(content, choices.surveyIds).length;
  if (surveyCount === 0) return 'Choose at least one survey.';
  if (surveyCount > MAX_SURVEYS_PER_REPORT) {
    return `Choose at most ${MAX_SURVEYS_PER_REPORT} surveys.`;
  }
  const options = listReportSectionOptions(content, choices).filter(
    ({ isRequired }) => !isRequired,
  );
  if (options.every(({ unavailableReason }) => unavailableReason !== undefined)) {
    return 'There is nothing to report yet. Open the survey and draw its outline first.';
  }
  return options.some(({ isIncluded }) => isIncluded) ? null : 'Turn on at least one section.';
}
