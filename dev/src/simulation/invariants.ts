import assert from 'node:assert/strict';

import {
  filterRecordsByType,
  getMediaPath,
  isIndexTombstone,
  isPartOf,
  type SyncedRecord,
} from '@levelmark/core';
import { isUnsent } from '@levelmark/mobile/services/store/entry';
import { difference, keyBy, uniq, uniqBy } from 'es-toolkit';

import type { ApiClient } from '../testing/apiClient';
import type { Device } from './device';
import { type EditLog, listLostEdits, readEditNumber } from './editLog';
import {
  listConflictCopies,
  readAllStoredEntries,
  readServerRecords,
  readStoredEntries,
} from './storedRecords';

interface RunState {
  devices: readonly Device[];
  client: ApiClient;
  log: EditLog;
  photoBytes: Uint8Array;
}

function assertUnique(keys: readonly string[], description: string): void {
  assert.equal(uniq(keys).length, keys.length, `${description}: ${keys.join(', ')}`);
}

function assertUniqueNumbers(serverRecords: readonly SyncedRecord[]): void {
  const surveysById = keyBy(filterRecordsByType(serverRecords, 'survey'), ({ id }) => id);
  const undeleted = serverRecords.filter(({ deleted }) => !deleted);
  const pins = filterRecordsByType(undeleted, 'photoPin');
  assertUnique(
    pins.map(({ surveyId, pinNumber }) => `${surveyId}/${pinNumber}`),
    'Two items have one number',
  );

  const cracks = uniqBy(
    filterRecordsByType(undeleted, 'planItem').map(({ id, originalCrackId, surveyId, label }) => ({
      originalId: originalCrackId ?? id,
      seriesLabel: `${surveysById[surveyId]?.seriesId ?? surveyId}/${label}`,
    })),
    ({ originalId, seriesLabel }) => `${originalId}/${seriesLabel}`,
  );
  assertUnique(
    cracks.map(({ seriesLabel }) => seriesLabel),
    'Two items have one number',
  );
  assertUnique(
    cracks.map(({ originalId }) => originalId),
    'One crack has two numbers',
  );
}

/** Asserts that each deleted project or survey is flagged on a device, or hides only edits that were seen. */
export async function assertDeletionsHideNoWork({ devices, client, log }: RunState): Promise<void> {
  const serverRecords = await readServerRecords(client);
  const conflictCopies = listConflictCopies(await readAllStoredEntries(devices));
  for (const tombstone of serverRecords.filter(isIndexTombstone)) {
    if (conflictCopies.some(({ id, deleted }) => id === tombstone.id && !deleted)) continue;
    const hiddenNumbers = serverRecords
      .filter(
        (record) => isPartOf(record, tombstone) && !record.deleted && record.recordType !== 'media',
      )
      .map(readEditNumber);
    const deletions = log.deletions.filter(({ recordId }) => recordId === tombstone.id);
    const unseenNumbers = difference(
      hiddenNumbers,
      deletions.flatMap(({ seenNumbers }) => seenNumbers),
    );
    assert.equal(
      unseenNumbers.length,
      0,
      `The deletion of ${tombstone.id} hides unseen edits: ${unseenNumbers.join(', ')}`,
    );
  }
}

/**
 * Asserts that the queues are empty, the devices equal the server, no accepted edit or photo is
 * lost, and crack and pin numbers are unique.
 */
export async function assertInvariants({
  devices,
  client,
  log,
  photoBytes,
}: RunState): Promise<{ conflictCount: number }> {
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
    conflictCopies.push(...listConflictCopies(entries));
  }

  const lostEdits = listLostEdits(log, [...serverRecords, ...conflictCopies]);
  assert.equal(lostEdits.length, 0, `Accepted edits were lost: ${lostEdits.join(', ')}`);
  assertUniqueNumbers(serverRecords);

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
