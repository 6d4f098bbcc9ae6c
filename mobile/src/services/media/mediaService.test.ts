import { createSyncScenario } from '@levelmark/dev/testing/syncScenario';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { getUploadState } from '../store/entry';
import { findEntry } from '../store/partitions';

const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

let api, phone, tablet, survey, media;

beforeEach(async () => {
  vi.useFakeTimers();
  ({ api, phone, tablet, survey } = await createSyncScenario());
  media = await phone.savePhoto(survey, PHOTO_BYTES);
});
afterEach(() => {
  vi.useRealTimers();
});

function readUploadState() {
  return phone
    .getSession()
    .replica.withContent([media.projectId], () =>
      getUploadState(findEntry(phone.getState().records, media)),
    );
}

function listFiles(device) {
  return [...device.adapters.fileSystem.filesByUri.values()];
}

test('keeps a project pending while only its file is unsent', async () => {
  await phone.getSession().engine.syncRecords();
  expect(phone.getSyncState(media.projectId)).toBe('pending');
});

test('uploads after the document directory moved between launches', async () => {
  phone.adapters.fileSystem.moveDocumentDirectory();
  await phone.relaunchApp();
  await phone.syncAll();
  expect(await readUploadState()).toBe('uploaded');
});

test('uses no retry while the server is unreachable', async () => {
  const { engine } = phone.getSession();
  await engine.syncRecords();
  api.switches.isUnreachable = true;
  for (let count = 0; count < 10; count += 1) await expect(engine.uploadFiles()).rejects.toThrow();
  expect(await readUploadState()).toBe('pending');
});

test('pushes the record before the file in uploadNow', async () => {
  await phone.getSession().mediaService.uploadNow(media);
  expect(api.requestLog.slice(-2)).toEqual(['POST /sync', 'POST /media']);
});

describe('an upload that the server refuses', () => {
  beforeEach(async () => {
    api.switches.refusal = { code: 'internal_error', path: '/media' };
    phone.getSession().scheduler.start();
    await vi.advanceTimersByTimeAsync(600_000);
  });

  test('fails after 3 retries', async () => {
    expect(api.requestLog.filter((request) => request === 'POST /media')).toHaveLength(4);
    expect(await readUploadState()).toBe('failed');
  });

  test('is sent again by retryUpload', async () => {
    api.switches.refusal = undefined;
    phone.getSession().mediaService.retryUpload(media);
    await vi.waitFor(async () => expect(await readUploadState()).toBe('uploaded'));
  });
});

describe('on a second device', () => {
  beforeEach(() => phone.syncAll());

  test('downloads the photos of an opened project', async () => {
    await tablet.openProject(media.projectId);
    await tablet.syncAll();
    expect(listFiles(tablet)).toEqual([PHOTO_BYTES]);
  });

  test('downloads no photo of a project that is only recent', async () => {
    await tablet.syncAll();
    expect(listFiles(tablet)).toEqual([]);
  });

  test('does not cache the page of a captive portal as a photo', async () => {
    const { engine, httpClient } = tablet.getSession();
    await tablet.openProject(media.projectId);
    await engine.syncRecords();
    httpClient.defaults.adapter = async (config) => ({
      config,
      status: 200,
      headers: { 'content-type': 'text/html' },
      data: new ArrayBuffer(9),
    });
    await expect(engine.downloadFiles()).rejects.toThrow();
    expect(listFiles(tablet)).toEqual([]);
  });
});
