import { buildReportDocument, SHORT_DISCLAIMER } from '@levelmark/core';
import { printPdf } from '@levelmark/server/reports/printPdf';
import { memoize, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { findChromiumPath } from '../prerequisites';
import { readPdfPages } from '../testing/readPdf';
import {
  buildSampleReportInput,
  MARKUP_TEXT,
  SAMPLE_REPORTS,
  type SampleReport,
} from './sampleReports';

const CONTENTS_ENTRY =
  /(A message for you|Floor plan|Cracks and notes|Floor elevations|Change over|Wall profiles|Photos|Site conditions|About this report)(?: time)? (\d+)/g;

const printSample = memoize(async (sample: SampleReport) => {
  const { html } = buildReportDocument(await buildSampleReportInput(sample));
  return readPdfPages(await printPdf(html, findChromiumPath()));
});

describe.each(Object.entries(SAMPLE_REPORTS))('the PDF of %s', (_name, sample) => {
  it('ends every page with the short disclaimer and its page number', async () => {
    const pages = await printSample(sample);
    for (const [index, { text }] of pages.entries())
      expect(text).toContain(`${SHORT_DISCLAIMER} Page ${index + 1} of ${pages.length}`);
  });

  it('has each section on the page that the contents give', async () => {
    const pages = await printSample(sample);
    const contentsPage = pages.find(({ text }) => text.includes('About this report'));
    const entries = [...(contentsPage?.text ?? '').matchAll(CONTENTS_ENTRY)];
    expect(entries.length).toBeGreaterThan(1);
    for (const [, title, pageNumber] of entries)
      expect(pages[Number(pageNumber) - 1]?.text).toContain(title);
  });
});

it('prints on Letter paper', async () => {
  const [cover] = await printSample(SAMPLE_REPORTS.sampleHouse);
  expect(cover).toMatchObject({ widthPt: 612, heightPt: 792 });
});

it('prints on A4 paper', async () => {
  const [cover] = await printSample(SAMPLE_REPORTS.metricA4);
  expect(cover).toMatchObject({ widthPt: 595, heightPt: 842 });
});

it('draws the heat map as vector paths', async () => {
  const [cover] = await printSample(SAMPLE_REPORTS.noLogo);
  expect(cover?.images).toEqual([]);
  expect(cover?.pathCount).toBeGreaterThan(20);
});

it('prints all of 100 photos, besides the logo of each page', async () => {
  const pages = await printSample(SAMPLE_REPORTS.largeSurvey);
  expect(sumBy(pages, ({ images }) => images.length - 1)).toBe(100);
});

it('prints markup in user text as text', async () => {
  const [cover] = await printSample(SAMPLE_REPORTS.markup);
  expect(cover?.text).toContain(MARKUP_TEXT);
});

it('prints accents and Cyrillic', async () => {
  const [cover] = await printSample(SAMPLE_REPORTS.nonLatinText);
  expect(cover?.text).toContain('Muñoz Nguyễn Жилой дом');
});

it.each([
  { pageTitle: 'Floor plan', label: 'Kitchen' },
  { pageTitle: 'Floor plan', label: 'C1' },
  { pageTitle: 'Floor elevations', label: '−1.7' },
])('has the label $label once in the text of $pageTitle', async ({ pageTitle, label }) => {
  const [, ...pages] = await printSample(SAMPLE_REPORTS.sampleHouse);
  const page = pages.find(({ text }) => text.includes(pageTitle));
  expect(page?.text.match(new RegExp(label, 'g'))).toHaveLength(1);
});

it('labels each of 40 cracks on a crowded plan', async () => {
  const [, plan] = await printSample(SAMPLE_REPORTS.largeSurvey);
  expect(plan?.text.match(/C\d+/g)).toHaveLength(40);
});
