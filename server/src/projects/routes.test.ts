import { readJson } from '@levelmark/dev/testing/apiClient';
import { test } from '@levelmark/dev/testing/serverTest';
import { saveRecords, saveTestProject } from '@levelmark/dev/testing/testRecords';
import { expect } from 'vitest';

const loadTable = (client, query = {}) =>
  readJson(client.request('GET', `/company/projects?${new URLSearchParams(query)}`));
const listClientNames = async (client, query) =>
  (await loadTable(client, query)).rows.map((row) => row.project.clientName);

test.for(['CAFE', 'elm owners', '100%'])(
  'finds a project by the search %s',
  async (search, { office }) => {
    await saveTestProject(office, { clientName: 'Owner’s Café 100%', address: '12 Elm St' });
    await saveTestProject(office, { clientName: 'Unit 1001' });
    expect(await listClientNames(office, { search })).toEqual(['Owner’s Café 100%']);
  },
);

test('returns one page with the total count', async ({ office }) => {
  for (const clientName of ['C', 'a', 'B']) await saveTestProject(office, { clientName });
  expect(await loadTable(office, { sort: 'clientName', page: 2, pageSize: 2 })).toMatchObject({
    rows: [{ project: { clientName: 'C' } }],
    totalCount: 3,
  });
});

test('filters by assignee', async ({ office, field }) => {
  await saveTestProject(office, { clientName: 'Assigned', assigneeId: field.member.id });
  await saveTestProject(office);
  expect(await listClientNames(office, { assigneeId: field.member.id })).toEqual(['Assigned']);
});

test('moves a deleted project to the deleted list', async ({ office }) => {
  const { project } = await saveTestProject(office);
  await saveRecords(office, [{ ...project, deleted: true }]);
  expect(await listClientNames(office)).toEqual([]);
  expect(await listClientNames(office, { status: 'deleted' })).toEqual([project.clientName]);
});

test('ignores a deleted survey in the last survey date', async ({ office }) => {
  const { survey } = await saveTestProject(office);
  await saveRecords(office, [
    { ...survey, id: 'later-survey', date: Date.UTC(2999, 0), deleted: true },
  ]);
  expect((await loadTable(office)).rows).toMatchObject([
    { lastSurveyDate: survey.date, surveyCount: 1 },
  ]);
});
