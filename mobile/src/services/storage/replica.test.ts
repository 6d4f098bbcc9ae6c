import { ACCOUNTS } from '@levelmark/dev/accounts';
import { createMemoryApi } from '@levelmark/dev/api/createMemoryApi';
import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { buildReading } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario } from '@levelmark/dev/testing/syncScenario';
import { createTestDevice } from '@levelmark/dev/testing/testDevice';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { selectConflicts } from '../store/localWorkSelectors';
import deviceFixture from './fixtures/format1.json';

describe('a failing storage', () => {
  let phone, survey;

  beforeEach(async () => {
    ({ phone, survey } = await createSyncScenario());
  });

  async function saveOnFullDisk() {
    const setItem = vi
      .spyOn(phone.adapters.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('No space for Test client'));
    await expect(phone.saveRecords([buildReading(survey, 0, 1)])).rejects.toThrow(
      'not saved on this device',
    );
    setItem.mockRestore();
  }

  test('flags a failed write', async () => {
    await saveOnFullDisk();
    expect(phone.getState().activity.hasWriteFailure).toBe(true);
  });

  test('reports a failed write once, without its message', async () => {
    await saveOnFullDisk();
    expect(phone.adapters.recordedErrors.map(({ stack }) => stack)).toEqual([
      expect.not.stringContaining('Test client'),
    ]);
  });

  test('stores the edit once there is space again', async () => {
    await saveOnFullDisk();
    await phone.getSession().replica.flushWrites();
    await phone.relaunchApp();
    expect((await phone.openProject(survey.projectId)).surveys[0].readings).toHaveLength(1);
  });

  test('does not treat a failed read as an empty device', async () => {
    vi.spyOn(phone.adapters.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await phone.relaunchApp();
    expect(phone.sessionManager.getState().status).toBe('restoreFailed');
  });
});

// Every later version must open this fixture. A new format adds a migration and a fixture of its own.
describe('a device stored in format 1', () => {
  let api, device;

  beforeEach(async () => {
    const adapters = createMemoryAdapters();
    for (const storeName of ['keyValueStore', 'secureStore']) {
      for (const [key, value] of Object.entries(deviceFixture[storeName]))
        await adapters[storeName].setItem(key, JSON.stringify(value));
    }
    await adapters.fileSystem.writeFile(deviceFixture.photoPath, Uint8Array.of(1));
    api = createMemoryApi();
    device = await createTestDevice({ ...api.connection, adapters });
  });

  test('shows its readings', async () => {
    const { surveys } = await device.openProject('project');
    expect(surveys[0].readings.map(({ valueMm }) => valueMm)).toEqual([-2, -4]);
  });

  test('keeps its conflict copy', () => {
    expect(selectConflicts(device.getState(), 'project')).toMatchObject([
      { copy: { record: { valueMm: -1 } } },
    ]);
  });

  test('sends its unsent reading and photo', async () => {
    await device.sessionManager.signIn(ACCOUNTS.field);
    await device.syncAll();
    expect(api.listRecords()).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ valueMm: -4 }),
        expect.objectContaining({ remoteUrl: expect.any(String) }),
      ]),
    );
  });
});
