import { buildBrandingPreviewHtml, buildReportDocument, type ReportInput } from '@levelmark/core';
import { expect, it } from 'vitest';

import { SAMPLE_COMPANY_DATA } from '../seed/sampleCompany';
import { buildSampleReportInput, SAMPLE_REPORTS } from './sampleReports';

const input = await buildSampleReportInput(SAMPLE_REPORTS.sampleHouse);

function getReportText(reportInput: ReportInput) {
  return buildReportDocument(reportInput).html.replace(/(<[^>]*>|\s)+/g, ' ');
}

it('leaves out the internal notes of the project', () => {
  expect(input.content.project.notes).toContain('side gate');
  expect(getReportText(input)).not.toContain('side gate');
});

it.each([
  ['plan', 'Floor plan'],
  ['topo', 'Floor elevations'],
  ['wallProfiles', 'Wall profiles'],
  ['photos', 'Photos'],
  ['siteConditions', 'Site conditions'],
])('leaves out %s when it is turned off', (section, title) => {
  const sections = input.choices.sections.filter((other) => other !== section);
  expect(getReportText(input)).toContain(title);
  expect(getReportText({ ...input, choices: { ...input.choices, sections } })).not.toContain(title);
});

it('prints the full disclaimer when the choices omit it', () => {
  expect(getReportText({ ...input, choices: { ...input.choices, sections: ['plan'] } })).toContain(
    'consult a licensed professional engineer',
  );
});

it('says that changes are relative to the reference point', () => {
  expect(getReportText(input)).toContain('Changes are relative to the reference point.');
});

it('has no change page for a single survey', () => {
  const choices = { ...input.choices, surveyIds: input.choices.surveyIds.slice(0, 1) };
  expect(getReportText({ ...input, choices })).not.toContain('Change over');
});

it('dates the map on the cover when the latest survey has no readings', () => {
  const [earlier, later] = input.content.surveys;
  const content = { ...input.content, surveys: [earlier, { ...later, readings: [] }] };
  expect(getReportText({ ...input, content })).toContain('Measured on Mar 12, 2026');
});

it('lists a crack with its earlier width', () => {
  expect(getReportText(input)).toContain('3/16 in 1/16 in on Mar 12, 2026');
});

it('counts each symbol in the legend', () => {
  expect(getReportText(input)).toContain('Downspout 1 Tree 1 Crack 2');
});

it('marks each photo that could not be loaded', () => {
  expect(
    getReportText({ ...input, photosByMediaId: new Map() }).match(/Photo not available/g),
  ).toHaveLength(7);
});

it('uses the units of the company', async () => {
  const text = getReportText(await buildSampleReportInput(SAMPLE_REPORTS.metricA4));
  expect(text).toContain('Lowest point −46 mm');
});

it('escapes markup in every field that a user types', async () => {
  const { html } = buildReportDocument(await buildSampleReportInput(SAMPLE_REPORTS.markup));
  expect(html).not.toMatch(/<script|<img src=x|<b>/);
});

it('moves a long crack note to the table of notes', async () => {
  const text = getReportText(await buildSampleReportInput(SAMPLE_REPORTS.longText));
  expect(text).toContain('Crack C1 The crack continues');
});

it('previews the branding as one cover page', () => {
  const { html } = buildBrandingPreviewHtml(SAMPLE_COMPANY_DATA);
  expect(html.match(/class="page"/g)).toHaveLength(1);
  expect(html).toContain('Example Foundation Repair');
});

it('prints the photos of a survey that has no outline', () => {
  const surveys = input.content.surveys.map((survey) => ({
    ...survey,
    plan: { ...survey.plan, outline: [] },
  }));
  const { html } = buildReportDocument({ ...input, content: { ...input.content, surveys } });
  expect(html.match(/data:image\/jpeg/g)).toHaveLength(7);
});

it('gives the largest reading of a bowing wall on the cover', async () => {
  const text = getReportText(await buildSampleReportInput(SAMPLE_REPORTS.basement));
  expect(text).toContain('Largest wall reading +0.7 in Wall A · Plumb at 20 ft');
});

it.each([
  { term: 'Plumb profile', shownIn: 'basement', absentFrom: 'sampleHouse' },
  { term: 'Level profile', shownIn: 'sampleHouse', absentFrom: 'basement' },
  { term: 'Numbered circles', shownIn: 'sampleHouse', absentFrom: 'basement' },
  { term: 'Red lines', shownIn: 'basement', absentFrom: 'planOnly' },
])('explains $term only in a report that shows it', async ({ term, shownIn, absentFrom }) => {
  expect(getReportText(await buildSampleReportInput(SAMPLE_REPORTS[shownIn]))).toContain(term);
  expect(getReportText(await buildSampleReportInput(SAMPLE_REPORTS[absentFrom]))).not.toContain(
    term,
  );
});

it.each(['Floor elevations', 'Photos'])('dates the title %s of an earlier survey', (title) => {
  expect(getReportText(input)).toContain(`${title} from Mar 12, 2026`);
});
