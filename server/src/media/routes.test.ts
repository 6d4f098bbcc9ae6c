import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { LIMITS } from '@levelmark/core';
import { pullProjectContent, readBytes, readJson } from '@levelmark/dev/testing/apiClient';
import { startPartialUpload } from '@levelmark/dev/testing/partialUpload';
import { createSampleJpeg, SAMPLE_PDF } from '@levelmark/dev/testing/sampleFiles';
import { test as serverTest } from '@levelmark/dev/testing/serverTest';
import {
  createTestMedia,
  saveRecords,
  saveTestProject,
  saveTestReport,
} from '@levelmark/dev/testing/testRecords';
import { expect } from 'vitest';

const POLL_OPTIONS = { timeout: 30_000 };
const JPEG = await createSampleJpeg();

const test = serverTest.extend('photo', async ({ field }) => {
  const photo = createTestMedia((await saveTestProject(field)).project, 'photo');
  await saveRecords(field, [photo]);
  return photo;
});

test('serves an uploaded file to another member', async ({ field, office, photo }) => {
  const { remoteUrl } = await readJson(field.upload(photo.id, JPEG));
  expect(await readBytes(office.request('GET', remoteUrl))).toEqual(JPEG);
});

test('syncs the remoteUrl of an uploaded file', async ({ field, office, photo }) => {
  const { remoteUrl } = await readJson(field.upload(photo.id, JPEG));
  expect(await pullProjectContent(office, photo.projectId)).toMatchObject([{ remoteUrl }]);
});

test('keeps the first file when an upload is repeated', async ({ field, photo }) => {
  await field.upload(photo.id, JPEG);
  const { remoteUrl } = await readJson(field.upload(photo.id, await createSampleJpeg(10, 10)));
  expect(await readBytes(field.request('GET', remoteUrl))).toEqual(JPEG);
});

test.for([
  ['HTML', () => Buffer.from('<html></html>'), 'unsupported_file_type'],
  ['a PDF', () => SAMPLE_PDF, 'unsupported_file_type'],
  ['an empty file', () => Buffer.alloc(0), 'unsupported_file_type'],
  ['a truncated header', () => JPEG.subarray(0, 20), 'file_damaged'],
  ['more than 100 megapixels', () => createSampleJpeg(10_001, 10_000), 'limit_exceeded'],
  [
    'one byte more than 50 MB',
    () => Buffer.concat([JPEG], LIMITS.uploadBytes + 1),
    'limit_exceeded',
  ],
  ['60 MB', () => Buffer.concat([JPEG], 60 * 1024 ** 2), 'limit_exceeded'],
])('refuses %s as a photo', async ([, createBytes, expectedCode], { field, photo }) => {
  expect((await readJson(field.upload(photo.id, await createBytes()))).code).toBe(expectedCode);
});

test('writes an upload to disk before its last byte arrives', async ({ server, field }) => {
  const { media } = await saveTestReport(field);
  const upload = await startPartialUpload(server, field, media.id);
  expect((await upload.finish()).status).toBe(200);
});

test('does not serve a file during its upload', async ({ server, field }) => {
  const { media } = await saveTestReport(field);
  const upload = await startPartialUpload(server, field, media.id);
  expect((await field.request('GET', `/media/${media.id}`)).status).toBe(404);
  await upload.finish();
});

test('discards an aborted upload', async ({ server, field }) => {
  const { media } = await saveTestReport(field);
  const upload = await startPartialUpload(server, field, media.id);
  await upload.abort();
  await expect
    .poll(() => readdir(join(server.mediaDirectory, 'incoming')), POLL_OPTIONS)
    .toEqual([]);
  expect((await field.request('GET', `/media/${media.id}`)).status).toBe(404);
});
