import type { SyncedRecord } from '@levelmark/core';
import type { RecordEntry } from '@levelmark/mobile/services/store/entry';
import { listEntries } from '@levelmark/mobile/services/store/partitions';

import type { ApiClient } from '../testing/apiClient';
import type { Device } from './device';

/** Reads through a new launch, so that only what reached storage counts. */
export async function readStoredEntries(device: Device): Promise<RecordEntry[]> {
  await device.relaunchApp();
  const { store, withContent, listProjectIds } = device.process.session.replica;
  return withContent(listProjectIds(), () => {
    const { index, content } = store.getState().records;
    return [index, ...Object.values(content)].flatMap((partitions) => listEntries(partitions));
  });
}

export async function readAllStoredEntries(devices: readonly Device[]): Promise<RecordEntry[]> {
  return (await Promise.all(devices.map(readStoredEntries))).flat();
}

export function listConflictCopies(entries: readonly RecordEntry[]): SyncedRecord[] {
  return entries.flatMap(({ conflictCopies = [] }) => conflictCopies).map(({ record }) => record);
}

export async function readServerRecords(client: ApiClient): Promise<SyncedRecord[]> {
  const index = await client.sync({ indexCursor: 0 });
  const content = await client.sync({
    projectCursors: Object.fromEntries(index.records.map(({ record }) => [record.projectId, 0])),
  });
  return [...index.records, ...content.records].map(({ record }) => record);
}
