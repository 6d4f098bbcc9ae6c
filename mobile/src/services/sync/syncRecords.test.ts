import { applyProjectForm } from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { buildReading } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario, interceptNextResponse } from '@levelmark/dev/testing/syncScenario';
import { createTestDevice } from '@levelmark/dev/testing/testDevice';
import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { selectConflicts, selectProjectWork } from '../store/localWorkSelectors';
import { recordActions } from '../store/recordsSlice';
import { selectSyncStatus } from '../store/syncSelectors';
import { keepCurrentVersions, restoreConflictCopy } from './conflicts';

let api, phone, tablet, project, survey, listServerValues;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  ({ api, phone, tablet, project, survey, listServerValues } = await createSyncScenario());
});
afterEach(() => {
  vi.useRealTimers();
});

async function saveReading(device, valueMm) {
  vi.advanceTimersByTime(1000);
  await device.saveRecords([buildReading(survey, 0, valueMm)]);
}

function listConflictValues(device) {
  return selectConflicts(device.getState(), project.id).map(({ current, copy }) => ({
    current: current.record.valueMm,
    copy: copy.record.valueMm,
  }));
}

test('pushes and pulls more records than one page holds', async () => {
  await phone.saveRecords(range(2500).map((index) => buildReading(survey, index, 1)));
  await phone.syncAll();
  await tablet.syncAll();
  expect((await tablet.openProject(project.id)).surveys[0].readings).toHaveLength(2500);
});

test('syncs one edit with one request', async () => {
  await saveReading(phone, 1);
  api.requestLog.length = 0;
  await phone.syncAll();
  expect(api.requestLog).toEqual(['POST /sync']);
});

test('sends an edit that was made during a push', async () => {
  await saveReading(phone, 1);
  interceptNextResponse(phone, () => saveReading(phone, 2));
  await phone.syncAll();
  expect(listServerValues()).toEqual([2]);
  expect(phone.getSyncState(project.id)).toBe('synced');
});

test('does not conflict with itself after a lost response and a relaunch', async () => {
  await saveReading(phone, 1);
  interceptNextResponse(phone, () => Promise.reject(new Error('The response was lost')));
  await expect(phone.syncAll()).rejects.toThrow();
  await phone.relaunchApp();
  await saveReading(phone, 2);
  await phone.syncAll();
  expect(listServerValues()).toEqual([2]);
  expect(phone.getSyncState(project.id)).toBe('synced');
});

test('treats a captive portal that answers 200 with HTML as offline', async () => {
  phone.getSession().httpClient.defaults.adapter = async (config) => ({
    config,
    status: 200,
    headers: {},
    data: '<html>Accept the terms</html>',
  });
  await saveReading(phone, 1);
  await phone.getSession().scheduler.syncNow();
  expect(selectSyncStatus(phone.getState())).toMatchObject({ isOnline: false, pendingCount: 1 });
});

test('keeps a field that a newer version added when the record is edited', async () => {
  api.insertRecords([buildReading(survey, 0, 1)]);
  Object.assign(api.listRecords().at(-1), { futureField: 7 });
  await phone.syncAll();
  await saveReading(phone, 2);
  expect((await phone.openProject(project.id)).surveys[0].readings).toMatchObject([
    { valueMm: 2, futureField: 7 },
  ]);
});

describe('one invalid record among valid ones', () => {
  beforeEach(async () => {
    phone.getSession().httpClient.interceptors.request.use((config) => ({
      ...config,
      data: JSON.parse(JSON.stringify(config.data).replace('"valueMm":2', '"valueMm":600')),
    }));
    await phone.saveRecords(
      [1, 2, 3].map((valueMm, index) => buildReading(survey, index, valueMm)),
    );
    await phone.syncAll();
  });

  test('does not block the others', () => {
    expect(listServerValues()).toEqual([1, 3]);
  });

  test('stays on the device with its reason', () => {
    expect(selectProjectWork(phone.getState())[0].rejectedEntries).toMatchObject([
      { record: { valueMm: 2 }, pending: { rejection: { code: 'invalid_record' } } },
    ]);
  });

  test('leaves the project synced once it is discarded', () => {
    phone
      .getSession()
      .replica.store.dispatch(
        recordActions.discardEdits(selectProjectWork(phone.getState())[0].rejectedEntries),
      );
    expect(phone.getSyncState(project.id)).toBe('synced');
  });
});

describe('two offline edits of one reading', () => {
  beforeEach(async () => {
    await saveReading(phone, 1);
    await saveReading(tablet, 2);
  });

  test('keep the earlier edit as a copy when it arrives first', async () => {
    await phone.syncAll();
    await tablet.syncAll();
    expect(listConflictValues(tablet)).toEqual([{ current: 2, copy: 1 }]);
  });

  describe('with the earlier edit arriving last', () => {
    beforeEach(async () => {
      await tablet.syncAll();
      await phone.syncAll();
    });

    test('keep it as a copy across a relaunch', async () => {
      await phone.relaunchApp();
      expect(listConflictValues(phone)).toEqual([{ current: 2, copy: 1 }]);
    });

    test('flag the project until the current version is kept', () => {
      expect(phone.getSyncState(project.id)).toBe('conflict');
      keepCurrentVersions(phone.getSession(), selectConflicts(phone.getState(), project.id));
      expect(phone.getSyncState(project.id)).toBe('synced');
    });

    test('make a restored copy current', async () => {
      restoreConflictCopy(phone.getSession(), selectConflicts(phone.getState(), project.id)[0]);
      await phone.syncAll();
      expect(listServerValues()).toEqual([1]);
      expect(phone.getSyncState(project.id)).toBe('synced');
    });
  });
});

test('lets the later edit win against a device whose clock is a day ahead', async () => {
  const skewed = await createTestDevice({
    ...api.connection,
    account: ACCOUNTS.admin,
    getNowMs: () => Date.now() + millisecondsInDay,
  });
  await skewed.syncAll();
  await saveReading(skewed, 1);
  await saveReading(phone, 2);
  await phone.syncAll();
  await skewed.syncAll();
  expect(listServerValues()).toEqual([2]);
});

test('keeps a pulled edit as a copy when a form that was open saves over it', async () => {
  const formProject = (await phone.openProject(project.id)).project;
  api.insertRecords([{ ...project, notes: 'From the office', updatedAt: 1 }]);
  await phone.syncAll();
  const pulledProject = (await phone.openProject(project.id)).project;
  await phone.saveRecords([
    applyProjectForm(pulledProject, formProject, { notes: 'From the form' }),
  ]);
  await phone.syncAll();
  expect(selectConflicts(phone.getState(), project.id)).toMatchObject([
    { copy: { record: { notes: 'From the office' } } },
  ]);
});

describe('after the server is restored from a backup', () => {
  test('a device resends the records that the backup lacks', async () => {
    const restoreBackup = api.createBackup();
    await saveReading(phone, 1);
    await phone.syncAll();
    restoreBackup();
    await phone.syncAll();
    expect(listServerValues()).toEqual([1]);
    expect(phone.getSyncState(project.id)).toBe('synced');
  });

  test('a device pulls an edit whose version its old cursor had passed', async () => {
    const restoreBackup = api.createBackup();
    await saveReading(phone, 1);
    await phone.syncAll();
    restoreBackup();
    api.insertRecords([buildReading(survey, 1, 2)]);
    await phone.syncAll();
    expect((await phone.openProject(project.id)).surveys[0].readings).toHaveLength(2);
  });

  test('a device that was killed during its first sync resends what it had stored', async () => {
    const restoreBackup = api.createBackup();
    api.insertRecords([{ ...project, notes: 'Lost', updatedAt: Date.now() }]);
    const device = await createTestDevice({ ...api.connection, account: ACCOUNTS.admin });
    const { values } = device.adapters.keyValueStore;
    const setItem = vi.spyOn(device.adapters.keyValueStore, 'setItem');
    setItem.mockImplementation(async (key, value) => {
      values.set(key, value);
      if (key.includes('/index/')) setItem.mockRejectedValue(new Error('The process was killed'));
    });
    await expect(device.syncAll()).rejects.toThrow();
    setItem.mockRestore();
    restoreBackup();
    await device.relaunchApp();
    await device.syncAll();
    expect(api.listRecords()[0].notes).toBe('Lost');
  });

  test('a lost edit conflicts with one that was made since', async () => {
    const restoreBackup = api.createBackup();
    await saveReading(phone, 1);
    await phone.syncAll();
    restoreBackup();
    await saveReading(tablet, 2);
    await tablet.syncAll();
    await phone.syncAll();
    expect(listConflictValues(phone)).toEqual([{ current: 2, copy: 1 }]);
  });
});
