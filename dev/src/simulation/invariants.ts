import assert from 'node:assert/strict';

import { filterRecordsByType, getMediaPath, type SyncedRecord } from '@levelmark/core';
import { listEntries } from '@levelmark/mobile/services/store/partitions';
import { isUnsent, type RecordEntry } from '@levelmark/mobile/services/store/entry';
import { keyBy } from 'es-toolkit';

import type { ApiClient } from '../testing/apiClient';
import type { Device } from './device';
import { type EditLog, listLostEdits } from './editLog';

/** Reads through a new launch, so that only what reached storage counts. */
async function readStoredEntries(device: Device): Promise<RecordEntry[]> {
  await device.relaunchApp();
  const { store, withContent, listProjectIds } = device.process.session.replica;
  return withContent(listProjectIds(), () => {
    const { index, content } = store.getState().records;
    return [index, ...Object.values(content)].flatMap((partitions) => listEntries(partitions));
  });
}

async function readServerRecords(client: ApiClient): Promise<SyncedRecord[]> {
  const index = await client.sync({ indexCursor: 0 });
  const content = await client.sync({
    projectCursors: Object.fromEntries(index.records.map(({ record }) => [record.projectId, 0])),
  });
  return [...index.records, ...content.records].map(({ record }) => record);
}

/** Asserts that the queues are empty, the devices equal the server, and no accepted edit or photo is lost. */
export async function assertInvariants(
  devices: readonly Device[],
  client: ApiClient,
  log: EditLog,
  photoBytes: Uint8Array,
): Promise<{ conflictCount: number }> {
  const serverRecords = await readServerRecords(client);
  const conflictCopies: SyncedRecord[] = [];
  for (const [index, device] of devices.entries()) {
    const entries = await readStoredEntries(device);
    const name = `Device ${index}`;
    assert.deepEqual(
      { name, reportedErrors: device.adapters.recordedErrors },
      { name, reportedErrors: [] },
    );
    assert.deepEqual(
      { name, unsentEntries: entries.filter(isUnsent) },
      { name, unsentEntries: [] },
    );
    assert.deepEqual(
      {
        name,
        records: keyBy(
          entries.map(({ record }) => record),
          ({ id }) => id,
        ),
      },
      { name, records: keyBy(serverRecords, ({ id }) => id) },
    );
    conflictCopies.push(
      ...entries.flatMap((entry) => entry.conflictCopies ?? []).map(({ record }) => record),
    );
  }

  const lostEdits = listLostEdits(log, [...serverRecords, ...conflictCopies]);
  assert.equal(lostEdits.length, 0, `Accepted edits were lost: ${lostEdits.join(', ')}`);

  const pinnedMediaIds = filterRecordsByType(serverRecords, 'photoPin').flatMap(
    ({ mediaIds }) => mediaIds,
  );
  for (const mediaId of new Set([...log.acceptedMediaIds, ...pinnedMediaIds])) {
    const response = await client.request('GET', getMediaPath(mediaId));
    assert.ok(
      Buffer.from(await response.arrayBuffer()).equals(photoBytes),
      `The file of media ${mediaId} is not on the server`,
    );
  }
  return { conflictCount: conflictCopies.length };
}
