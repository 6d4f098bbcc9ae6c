import { mkdir, writeFile } from 'node:fs/promises';

import { buildReportDocument } from '@levelmark/core';
import { findChromiumPath } from '@levelmark/dev/prerequisites';
import { buildSampleReportInput, SAMPLE_REPORTS } from '@levelmark/dev/report/sampleReports';
import { renderPdfPages } from '@levelmark/dev/testing/readPdf';
import { printPdf } from '@levelmark/server/reports/printPdf';
import { test } from '@playwright/test';

for (const [name, sample] of Object.entries(SAMPLE_REPORTS)) {
  test(`report: ${name}`, async () => {
    const directory = new URL(`../../../artifacts/reports/${name}/`, import.meta.url);
    const { html } = buildReportDocument(await buildSampleReportInput(sample));
    const pdf = await printPdf(html, findChromiumPath());
    await mkdir(directory, { recursive: true });
    await writeFile(new URL('report.pdf', directory), pdf);
    for (const [index, png] of (await renderPdfPages(pdf)).entries())
      await writeFile(new URL(`page-${index + 1}.png`, directory), png);
  });
}
