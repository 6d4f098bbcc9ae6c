import { filterRecordsByType, type Project, type Survey } from '@levelmark/core';

import { ACCOUNTS } from '../accounts';
import { createMemoryApi, type MemoryApi } from '../api/createMemoryApi';
import { buildProject } from './syncRecords';
import { createTestDevice, type TestDevice } from './testDevice';

interface SyncScenario {
  api: MemoryApi;
  phone: TestDevice;
  tablet: TestDevice;
  project: Project;
  survey: Survey;
  listServerValues: () => number[];
}

/** A technician's phone and an office tablet on the in-memory API, both with one synced project. */
export async function createSyncScenario(): Promise<SyncScenario> {
  const api = createMemoryApi();
  const phone = await createTestDevice({ ...api.connection, account: ACCOUNTS.field });
  const tablet = await createTestDevice({ ...api.connection, account: ACCOUNTS.office });
  const { project, survey } = buildProject();
  await phone.saveRecords([project, survey]);
  await phone.syncAll();
  await tablet.syncAll();
  const listServerValues = (): number[] =>
    filterRecordsByType(api.listRecords(), 'reading').map(({ valueMm }) => valueMm);
  return { api, phone, tablet, project, survey, listServerValues };
}

/** Runs `action` after the server has handled the device's next request, before the response arrives. */
export function interceptNextResponse(device: TestDevice, action: () => unknown): void {
  const { response: interceptors } = device.getSession().httpClient.interceptors;
  const interceptorId = interceptors.use(async (response) => {
    interceptors.eject(interceptorId);
    await action();
    return response;
  });
}
