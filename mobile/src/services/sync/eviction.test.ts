import { RECENT_PROJECT_COUNT } from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { SEED_IDS } from '@levelmark/dev/seed/companies';
import { buildProject, buildReading } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario } from '@levelmark/dev/testing/syncScenario';
import { createTestDevice } from '@levelmark/dev/testing/testDevice';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { selectIsOnDevice, selectProjectSummaries } from '../store/projectSelectors';

let api, tablet, project, survey;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  ({ api, tablet, project, survey } = await createSyncScenario());
  api.insertRecords([buildReading(survey, 0, 1)]);
  await tablet.syncAll();
  vi.advanceTimersByTime(1000);
});
afterEach(() => {
  vi.useRealTimers();
});

async function syncNewerProjects() {
  vi.advanceTimersByTime(1000);
  api.insertRecords(
    range(RECENT_PROJECT_COUNT).map(() => ({ ...buildProject().project, updatedAt: Date.now() })),
  );
  await tablet.syncAll();
}

function hasStoredContent(device) {
  return [...device.adapters.keyValueStore.values.keys()].some((key) => key.includes(project.id));
}

test('evicts the content of a project that is no longer recent', async () => {
  await syncNewerProjects();
  expect(hasStoredContent(tablet)).toBe(false);
  expect(selectIsOnDevice(tablet.getState(), project.id)).toBe(false);
});

test('lists every project on a new device, without the content of an old one', async () => {
  await syncNewerProjects();
  const device = await createTestDevice({ ...api.connection, account: ACCOUNTS.admin });
  await device.syncAll();
  expect(selectProjectSummaries(device.getState())).toHaveLength(RECENT_PROJECT_COUNT + 1);
  expect(hasStoredContent(device)).toBe(false);
});

test('downloads an evicted project when it is opened', async () => {
  await syncNewerProjects();
  expect(await tablet.openProject(project.id)).toBeUndefined();
  await tablet.syncAll();
  expect((await tablet.openProject(project.id)).surveys[0].readings).toHaveLength(1);
});

test('keeps an opened project', async () => {
  await tablet.openProject(project.id);
  await syncNewerProjects();
  expect(hasStoredContent(tablet)).toBe(true);
});

test('keeps an assigned project', async () => {
  api.insertRecords([{ ...project, assigneeId: SEED_IDS.members.office }]);
  await syncNewerProjects();
  expect(hasStoredContent(tablet)).toBe(true);
});

test('keeps a project with a conflict copy', async () => {
  api.insertRecords([buildReading(survey, 0, 2)]);
  await tablet.saveRecords([buildReading(survey, 0, 3)]);
  await syncNewerProjects();
  expect(hasStoredContent(tablet)).toBe(true);
});

test('reads no synced content at launch', async () => {
  await tablet.relaunchApp();
  expect(tablet.getState().records.content).toEqual({});
});
