import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { readBytes } from '@levelmark/dev/testing/apiClient';
import { SAMPLE_PDF } from '@levelmark/dev/testing/sampleFiles';
import { test } from '@levelmark/dev/testing/serverTest';
import { saveRecords, saveTestProject, shareTestReport } from '@levelmark/dev/testing/testRecords';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect } from 'vitest';

const downloadArchive = async (admin) =>
  unzipSync(await readBytes(admin.request('GET', '/company/export')));
const parseCsv = (bytes) =>
  Papa.parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data;

test('exports a row for every reading and reference', async ({ admin }) => {
  const { records, earlier, later } = buildSampleHouse();
  await saveRecords(admin, records);
  const rows = parseCsv((await downloadArchive(admin))['readings.csv']);
  expect(rows).toHaveLength(earlier.readings.length + later.readings.length + 2);
});

test('exports uploaded files', async ({ admin }) => {
  const { project, media } = await shareTestReport(admin);
  const file = (await downloadArchive(admin))[
    `projects/Test Client ${project.id}/reports/${media.id}.pdf`
  ];
  expect(Buffer.from(file)).toEqual(SAMPLE_PDF);
});

test('exports no project of another company', async ({ admin, otherCompanyAdmin }) => {
  await saveTestProject(otherCompanyAdmin);
  expect(parseCsv((await downloadArchive(admin))['projects.csv'])).toEqual([]);
});

test('keeps path separators in a client name out of the entry name', async ({ admin }) => {
  const { project } = await saveTestProject(admin, { clientName: '../Unit 4/B' });
  expect(Object.keys(await downloadArchive(admin))).toContain(
    `projects/Unit 4 B ${project.id}/project.json`,
  );
});

test.for(['=1+1', '＝1+1'])('keeps the formula %s as text', async (clientName, { admin }) => {
  await saveTestProject(admin, { clientName });
  expect(parseCsv((await downloadArchive(admin))['projects.csv'])).toMatchObject([
    { Client: `'${clientName}` },
  ]);
});
