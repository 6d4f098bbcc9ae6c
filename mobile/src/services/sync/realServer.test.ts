import { rm } from 'node:fs/promises';

import { ACCOUNTS } from '@levelmark/dev/accounts';
import { SEED_IDS } from '@levelmark/dev/seed/companies';
import { createSampleJpeg } from '@levelmark/dev/testing/sampleFiles';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { startTestServer } from '@levelmark/dev/testing/startTestServer';
import { buildProject, buildReading } from '@levelmark/dev/testing/syncRecords';
import { createTestDevice } from '@levelmark/dev/testing/testDevice';
import { getProjectDirectory } from '@levelmark/server/media/files';
import { finishRestore } from '@levelmark/server/operations/finishRestore';
import { purgeExpiredProjects } from '@levelmark/server/projects/purge';
import { AxiosError } from 'axios';
import { millisecondsInDay } from 'date-fns/constants';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { selectDeletedProjects } from '../store/localWorkSelectors';
import { selectProject } from '../store/projectSelectors';
import { selectSyncStatus } from '../store/syncSelectors';
import { discardLocalWork, restoreProject, saveAsNewProject } from './deletedProjects';

const POLL_OPTIONS = { timeout: 30_000 };

let server, photoBytes, phone, tablet, project, survey;

beforeAll(async () => {
  server = await startTestServer({ hasProjects: false });
  photoBytes = new Uint8Array(await createSampleJpeg());
});
afterAll(() => server.close());

beforeEach(async () => {
  phone = await createTestDevice({ apiUrl: server.url, account: ACCOUNTS.field });
  tablet = await createTestDevice({ apiUrl: server.url, account: ACCOUNTS.office });
  ({ project, survey } = buildProject());
});

async function readPinnedPhoto(device, projectId) {
  await device.syncAll();
  const { surveys, media } = await device.openProject(projectId);
  const photo = media.find(({ id }) => id === surveys[0].photoPins[0].mediaIds[0]);
  return device.adapters.fileSystem.readBytes(await device.getSession().mediaService.getUri(photo));
}

/** Returns a function that reconnects the device. */
function enterAirplaneMode(device) {
  const { interceptors } = device.getSession().httpClient;
  interceptors.request.use(() => Promise.reject(new AxiosError('Network Error')));
  device.adapters.networkMonitor.setState(false);
  return () => {
    interceptors.request.clear();
    device.adapters.networkMonitor.setState(true);
  };
}

function findDeletedProject(device) {
  return selectDeletedProjects(device.getState()).find(
    (deleted) => deleted.project.id === project.id,
  );
}

test('an offline project with a photo pin is pending, syncs on reconnect and reaches a second device', async () => {
  const reconnect = enterAirplaneMode(phone);
  phone.getSession().scheduler.start();
  onTestFinished(phone.getSession().stopSync);
  await phone.saveRecords([project, survey]);
  await phone.savePhoto(survey, photoBytes);
  expect(phone.getSyncState(project.id)).toBe('pending');

  reconnect();

  await expect.poll(() => phone.getSyncState(project.id), POLL_OPTIONS).toBe('synced');
  expect(await readPinnedPhoto(tablet, project.id)).toEqual(photoBytes);
});

test('acceptance 12: a member whom the admin deactivates is signed out on the next sync', async () => {
  const admin = await signIn(server.url, ACCOUNTS.admin);
  const setActive = (active) =>
    admin.request('PATCH', `/company/members/${SEED_IDS.members.field}`, { active });
  await setActive(false);
  onTestFinished(() => setActive(true));

  await phone.getSession().scheduler.syncNow();

  await expect
    .poll(phone.sessionManager.getState, POLL_OPTIONS)
    .toEqual({ status: 'signedOut', notice: 'Access removed' });
});

test('uploads a photo again that a restored backup lacks', async () => {
  await phone.saveRecords([project, survey]);
  await phone.savePhoto(survey, photoBytes);
  await phone.syncAll();
  await rm(getProjectDirectory(server.mediaDirectory, project), { recursive: true });
  await finishRestore(server.dependencies);
  await phone.syncAll();
  expect(await readPinnedPhoto(tablet, project.id)).toEqual(photoBytes);
});

test('caches the logo for offline reports', async () => {
  await phone.syncAll();
  enterAirplaneMode(phone);
  expect(
    phone.adapters.fileSystem.readBytes(await phone.getSession().mediaService.getLogoUri()).length,
  ).toBeGreaterThan(0);
});

test('keeps the content of a project that was created and deleted offline restorable', async () => {
  await phone.saveRecords([project, survey, buildReading(survey, 0, 1)]);
  await phone.saveRecords([{ ...project, deleted: true }]);
  await phone.syncAll();
  await tablet.syncAll();
  restoreProject(tablet.getSession(), findDeletedProject(tablet).project);
  await tablet.syncAll();
  expect((await tablet.openProject(project.id)).surveys[0].readings).toHaveLength(1);
});

describe('a project that is deleted while another device has an unsent photo', () => {
  beforeEach(async () => {
    await phone.saveRecords([project, survey]);
    await phone.syncAll();
    await tablet.syncAll();
    await phone.savePhoto(survey, photoBytes);
    await tablet.saveRecords([{ ...project, deleted: true }]);
    await tablet.syncAll();
  });

  test('leaves the list of that device', async () => {
    await phone.syncAll();
    expect(selectProject(phone.getState(), project.id)).toBeUndefined();
  });

  test('is flagged there', async () => {
    await phone.syncAll();
    expect(findDeletedProject(phone)).toMatchObject({
      hasBlockedWork: true,
      deletedBy: SEED_IDS.members.office,
    });
  });

  test.each(['phone', 'tablet'])(
    'receives the photo once the %s restores it',
    async (deviceName) => {
      const device = { phone, tablet }[deviceName];
      await phone.syncAll();
      restoreProject(device.getSession(), findDeletedProject(device).project);
      await device.syncAll();
      await phone.syncAll();
      expect(await readPinnedPhoto(tablet, project.id)).toEqual(photoBytes);
    },
  );

  test('is not undeleted by an offline edit', async () => {
    await phone.saveRecords([{ ...project, notes: 'Offline' }]);
    await phone.syncAll();
    await tablet.syncAll();
    expect([phone, tablet].map((device) => selectProject(device.getState(), project.id))).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('takes an offline edit without a conflict when it is restored', async () => {
    await phone.saveRecords([{ ...project, notes: 'Offline' }]);
    await phone.syncAll();
    restoreProject(phone.getSession(), findDeletedProject(phone).project);
    await phone.syncAll();
    expect(phone.getSyncState(project.id)).toBe('synced');
  });

  test('has nothing pending once the work is discarded', async () => {
    await phone.syncAll();
    await discardLocalWork(phone.getSession(), project.id);
    expect(selectSyncStatus(phone.getState()).pendingCount).toBe(0);
  });

  describe('and purged', () => {
    beforeEach(async () => {
      await purgeExpiredProjects({
        ...server.dependencies,
        getNowMs: () => Date.now() + 31 * millisecondsInDay,
      });
      await phone.syncAll();
    });

    test('is erased from a device without local work', async () => {
      await tablet.syncAll();
      expect([...tablet.adapters.keyValueStore.values.values()].join()).not.toContain(project.id);
    });

    test('keeps its client name on the device with the photo', () => {
      expect(findDeletedProject(phone)).toMatchObject({
        isPurged: true,
        project: { clientName: project.clientName },
      });
    });

    test('can be saved as a new project with the photo', async () => {
      const newProjectId = await saveAsNewProject(
        phone.getSession(),
        findDeletedProject(phone).project,
      );
      await phone.syncAll();
      expect(await readPinnedPhoto(tablet, newProjectId)).toEqual(photoBytes);
      expect(findDeletedProject(phone)).toBeUndefined();
    });
  });
});
