import { ACCOUNTS } from '@levelmark/dev/accounts';
import { buildProject, buildReading } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario, interceptNextResponse } from '@levelmark/dev/testing/syncScenario';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { selectProjectSummaries } from '../store/projectSelectors';

let api, phone, project, survey, listServerValues;

beforeEach(async () => {
  ({ api, phone, project, survey, listServerValues } = await createSyncScenario());
  await phone.saveRecords([buildReading(survey, 0, 1)]);
});

async function refuseSession(code) {
  api.switches.refusal = { code };
  await phone.getSession().scheduler.syncNow();
  await vi.waitUntil(() => phone.sessionManager.getState().status === 'signedOut');
  api.switches.refusal = undefined;
}

function readStoredText() {
  return [...phone.adapters.keyValueStore.values.values()].join();
}

test('restores the session and its projects offline', async () => {
  api.switches.isUnreachable = true;
  await phone.relaunchApp();
  expect(selectProjectSummaries(phone.getState())).toMatchObject([
    { project: { id: project.id }, syncState: 'pending' },
  ]);
});

test('keeps the token out of the key-value store', () => {
  expect(readStoredText()).not.toContain(phone.getSession().token);
});

test('signs out offline', async () => {
  api.switches.isUnreachable = true;
  await phone.sessionManager.signOut();
  await phone.relaunchApp();
  expect(phone.sessionManager.getState()).toEqual({ status: 'signedOut' });
});

test('starts signed out when only the token survived a reinstall', async () => {
  phone.adapters.keyValueStore.values.clear();
  await phone.relaunchApp();
  expect(phone.sessionManager.getState()).toEqual({ status: 'signedOut' });
});

test.each([
  ['a sign-out', () => phone.sessionManager.signOut()],
  ['a 401', () => refuseSession('unauthenticated')],
  ['removed access', () => refuseSession('member_inactive')],
])('sends unsent work at the sign-in after %s', async (_name, endSession) => {
  await endSession();
  await phone.relaunchApp();
  await phone.sessionManager.signIn(ACCOUNTS.field);
  await phone.syncAll();
  expect(listServerValues()).toEqual([1]);
});

describe('removed access', () => {
  beforeEach(async () => {
    await phone.savePhoto(survey, Uint8Array.of(1));
    await phone.syncAll();
    await refuseSession('member_inactive');
  });

  test('erases the synced records', async () => {
    await expect.poll(readStoredText).not.toContain(project.id);
  });

  test('erases the uploaded files', async () => {
    await expect
      .poll(() =>
        [...phone.adapters.fileSystem.filesByUri.keys()].filter((uri) => uri.includes('documents')),
      )
      .toEqual([]);
  });

  test('downloads the records again once access is back', async () => {
    await phone.sessionManager.signIn(ACCOUNTS.field);
    await phone.syncAll();
    expect((await phone.openProject(project.id)).surveys[0].readings).toHaveLength(1);
  });
});

test('does not give the next member the unsent work of the previous one', async () => {
  await phone.sessionManager.signOut();
  await phone.sessionManager.signIn(ACCOUNTS.office);
  await phone.syncAll();
  expect((await phone.openProject(project.id)).surveys[0].readings).toEqual([]);
});

test('does not show the next member a response that arrives after sign-out', async () => {
  api.insertRecords([buildProject().project]);
  interceptNextResponse(phone, () => {
    void phone.sessionManager.signOut();
    return vi.waitUntil(() => phone.sessionManager.getState().status === 'signedOut');
  });
  await phone.getSession().scheduler.syncNow();
  await phone.sessionManager.signIn(ACCOUNTS.emptyCompany);
  expect(selectProjectSummaries(phone.getState())).toEqual([]);
});
