import { groupBy, xor } from 'es-toolkit';
import { z } from 'zod';

import type { ProjectContent, SurveyContent } from '../records/content';
import { textSchema } from '../records/fields';
import { type Report, reportSchema, reportSectionSchema } from '../records/report';
import { formatCalendarDate } from '../units/dates';
import { formatCount } from '../units/format';

export const reportChoicesSchema = z.object({
  surveyIds: reportSchema.shape.surveyIds,
  sections: reportSchema.shape.sections,
  message: textSchema.default(''),
});
export type ReportChoices = z.infer<typeof reportChoicesSchema>;

/** The chosen surveys of one series. */
export interface ReportSeries {
  latest: SurveyContent;
  /** From the most recent to the earliest. */
  earlier: SurveyContent[];
}

export function hasOutline({ plan }: SurveyContent): boolean {
  return plan.outline.length > 0;
}

/** Returns the surveys that `surveyIds` names, from the earliest to the latest. */
export function listSelectedSurveys(
  content: ProjectContent,
  surveyIds: readonly string[],
): SurveyContent[] {
  return content.surveys.filter(({ survey }) => surveyIds.includes(survey.id));
}

/** Groups `surveys`, which run from earliest to latest. The series that started first comes first. */
export function groupSurveysBySeries(surveys: readonly SurveyContent[]): ReportSeries[] {
  return Object.values(groupBy(surveys, ({ survey }) => survey.seriesId)).flatMap((series) => {
    const [latest, ...earlier] = [...series].reverse();
    return latest ? [{ latest, earlier }] : [];
  });
}

/** Chooses every section, and the two latest surveys of each series that has a plan. */
export function createDefaultReportChoices(content: ProjectContent): ReportChoices {
  const drawnSurveys = groupSurveysBySeries(content.surveys.filter(hasOutline)).flatMap(
    ({ latest, earlier }) => [latest, ...earlier.slice(0, 1)],
  );
  const surveys = drawnSurveys.length > 0 ? drawnSurveys : content.surveys.slice(-1);
  return {
    surveyIds: surveys.map(({ survey }) => survey.id),
    sections: [...reportSectionSchema.options],
    message: '',
  };
}

/** Returns the choices that generated `report`, without the surveys deleted since. */
export function getReportChoices(report: Report, content: ProjectContent): ReportChoices {
  return {
    surveyIds: listSelectedSurveys(content, report.surveyIds).map(({ survey }) => survey.id),
    sections: report.sections,
    message: report.message ?? '',
  };
}

export function toggleReportSurvey(choices: ReportChoices, surveyId: string): ReportChoices {
  return { ...choices, surveyIds: xor(choices.surveyIds, [surveyId]) };
}

export function describeSelectedSurveys(
  content: ProjectContent,
  { surveyIds }: Pick<ReportChoices, 'surveyIds'>,
): { title: string; subtitle: string } {
  const surveys = listSelectedSurveys(content, surveyIds);
  const allSeries = groupSurveysBySeries(surveys);
  const [series] = allSeries;
  if (!series) return { title: 'Choose surveys', subtitle: 'No survey chosen' };
  if (allSeries.length > 1) {
    const areaNames = allSeries.map(({ latest }) => latest.survey.areaName);
    return { title: formatCount(surveys.length, 'survey'), subtitle: areaNames.join(', ') };
  }

  const title = formatCalendarDate(series.latest.survey.date);
  const [previous] = series.earlier;
  if (!previous) return { title, subtitle: series.latest.survey.areaName };
  const baseline =
    series.earlier.length === 1
      ? formatCalendarDate(previous.survey.date)
      : formatCount(series.earlier.length, 'earlier survey');
  return { title, subtitle: `Compared with ${baseline}` };
}
