import { randomUUID } from 'node:crypto';

import {
  createTombstone,
  LIMITS,
  RECORDS_PER_PULL,
  signInResponseSchema,
  syncResponseSchema,
} from '@levelmark/core';
import { createHttpClient } from '@levelmark/mobile/services/api/httpClient';
import { chunk, range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ACCOUNTS } from '../accounts';
import { createChange, createFileForm, EMPTY_SYNC_REQUEST } from '../testing/apiClient';
import { SAMPLE_PDF } from '../testing/sampleFiles';
import { buildProject, buildReading } from '../testing/syncRecords';
import { BACKENDS } from './contractBackends';

describe.each(Object.entries(BACKENDS))('%s', (_name, startBackend) => {
  let backend, anonymous, field, office, outsider;

  function createClient(token) {
    const client = createHttpClient(backend.connection, token && { token });
    client.defaults.validateStatus = () => true;
    const postSync = async (request) =>
      syncResponseSchema.parse(
        (await client.post('/sync', { ...EMPTY_SYNC_REQUEST, ...request })).data,
      );
    const pushRecords = async (records, baseVersion) =>
      (await postSync({ changes: records.map((record) => createChange(record, baseVersion)) }))
        .results;
    const uploadFile = (mediaId) =>
      client.postForm('/media', createFileForm(SAMPLE_PDF), { params: { mediaId } });
    return Object.assign(client, { postSync, pushRecords, uploadFile });
  }

  async function signIn(account) {
    return createClient((await anonymous.post('/auth/sign-in', account)).data.token);
  }

  async function pushProject() {
    const { project, survey } = buildProject();
    const [result] = await field.pushRecords([project, survey]);
    return { project, survey, version: result.current.version };
  }

  async function pushReport() {
    const { project, survey } = await pushProject();
    const base = { projectId: project.id, updatedAt: 1, deleted: false };
    const media = {
      ...base,
      recordType: 'media',
      id: randomUUID(),
      companyId: project.companyId,
      kind: 'report',
      contentType: 'application/pdf',
      byteCount: SAMPLE_PDF.length,
    };
    const report = {
      ...base,
      recordType: 'report',
      id: randomUUID(),
      surveyIds: [survey.id],
      sections: ['disclaimer'],
      mediaId: media.id,
      createdAt: 1,
      revoked: false,
    };
    await field.pushRecords([media, report]);
    return { mediaId: media.id, sharePath: `/reports/${report.id}/share` };
  }

  async function shareReport() {
    const { mediaId, sharePath } = await pushReport();
    await field.uploadFile(mediaId);
    return { sharePath, linkPath: `/r/${(await field.post(sharePath, {})).data.shareToken}` };
  }

  beforeAll(async () => {
    backend = await startBackend();
    anonymous = createClient();
    [field, office, outsider] = await Promise.all(
      [ACCOUNTS.field, ACCOUNTS.office, ACCOUNTS.emptyCompany].map(signIn),
    );
  });
  afterAll(() => backend.close());

  test('signs in with a token, the member and the company', async () => {
    const { data } = await anonymous.post('/auth/sign-in', ACCOUNTS.field);
    expect(signInResponseSchema.parse(data).member).toMatchObject({
      role: 'field',
      companyId: data.company.id,
    });
  });

  test('refuses a wrong password', async () => {
    const response = await anonymous.post('/auth/sign-in', {
      ...ACCOUNTS.field,
      password: 'wrong',
    });
    expect(response).toMatchObject({
      status: 401,
      data: { code: 'invalid_credentials', message: 'Account not found or not in a company' },
    });
  });

  test('refuses a token after sign-out', async () => {
    const client = await signIn(ACCOUNTS.admin);
    await client.post('/auth/sign-out', {});
    expect(await client.post('/sync', EMPTY_SYNC_REQUEST)).toMatchObject({
      status: 401,
      data: { code: 'unauthenticated' },
    });
  });

  test('refuses a malformed sync request', async () => {
    expect(await field.post('/sync', {})).toMatchObject({
      status: 400,
      data: { code: 'invalid_request' },
    });
  });

  test('sends company data only to a client with another version', async () => {
    const { companyData, companyVersion } = await field.postSync();
    expect(companyData.members).toHaveLength(3);
    expect((await field.postSync({ companyVersion })).companyData).toBeUndefined();
  });

  test('pulls the index records after a cursor', async () => {
    const { survey, version } = await pushProject();
    const { records } = await office.postSync({ indexCursor: version });
    expect(records.map(({ record }) => record.id)).toEqual([survey.id]);
  });

  test('pages a pull', async () => {
    const { project, survey } = await pushProject();
    // Tombstones, because a page is longer than a survey's limit of readings.
    const readings = range(RECORDS_PER_PULL + 1).map((index) =>
      createTombstone(buildReading(survey, index, 1)),
    );
    for (const batch of chunk(readings, LIMITS.changesPerSync)) await field.pushRecords(batch);
    const first = await office.postSync({ projectCursors: { [project.id]: 0 } });
    const second = await office.postSync({ projectCursors: first.projectCursors });
    expect([first, second].map(({ records, hasMore }) => [records.length, hasMore])).toEqual([
      [RECORDS_PER_PULL, true],
      [1, false],
    ]);
  });

  test('shows another company no record', async () => {
    const { project } = await pushProject();
    expect(
      (await outsider.postSync({ indexCursor: 0, projectCursors: { [project.id]: 0 } })).records,
    ).toEqual([]);
  });

  test('returns the loser of a conflict', async () => {
    const { project, version } = await pushProject();
    await field.pushRecords([{ ...project, notes: 'Later', updatedAt: 20 }], version);
    const [result] = await office.pushRecords(
      [{ ...project, notes: 'Earlier', updatedAt: 10 }],
      version,
    );
    expect(result).toMatchObject({
      status: 'conflict',
      current: { record: { notes: 'Later' } },
      loser: { record: { notes: 'Earlier' } },
    });
  });

  test('repeats the first result of a changeId', async () => {
    const { project, version } = await pushProject();
    const changes = [createChange({ ...project, notes: 'First' }, version)];
    const { results } = await field.postSync({ changes });
    await office.pushRecords([{ ...project, notes: 'Second' }], results[0].current.version);
    expect((await field.postSync({ changes })).results).toEqual(results);
  });

  test('rejects only the invalid record of a push', async () => {
    const { survey } = await pushProject();
    const results = await field.pushRecords(
      [1, 600, 2].map((valueMm, index) => buildReading(survey, index, valueMm)),
    );
    expect(results.map(({ status }) => status)).toEqual(['applied', 'rejected', 'applied']);
  });

  test('rejects content of a deleted project', async () => {
    const { project, survey, version } = await pushProject();
    await office.pushRecords([{ ...project, deleted: true }], version);
    expect(await field.pushRecords([buildReading(survey, 0, 1)])).toMatchObject([
      { code: 'project_deleted' },
    ]);
  });

  test('applies nothing and resets the cursors for a stale epoch', async () => {
    const response = await field.postSync({
      databaseEpoch: 'stale',
      indexCursor: 9,
      changes: [createChange(buildProject().project)],
    });
    expect(response).toMatchObject({ results: [], records: [], indexCursor: 0, hasMore: true });
  });

  test('gives a repeated upload the same remoteUrl', async () => {
    const { mediaId } = await pushReport();
    await field.uploadFile(mediaId);
    expect((await field.uploadFile(mediaId)).data).toEqual({ remoteUrl: `/media/${mediaId}` });
  });

  test('refuses an upload without a media record', async () => {
    expect((await field.uploadFile('unknown')).status).toBe(404);
  });

  test('serves a file only within its company', async () => {
    const { remoteUrl } = (await field.uploadFile((await pushReport()).mediaId)).data;
    const responses = await Promise.all(
      [office, outsider, anonymous].map((client) => client.get(remoteUrl)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 404, 401]);
  });

  test('refuses to share a report before its upload', async () => {
    const { sharePath } = await pushReport();
    expect((await field.post(sharePath, {})).data.code).toBe('file_not_uploaded');
  });

  test('serves a shared report without a session', async () => {
    const { data } = await anonymous.get((await shareReport()).linkPath, {
      responseType: 'arraybuffer',
    });
    expect(Buffer.from(data)).toEqual(SAMPLE_PDF);
  });

  test('stops serving a revoked link', async () => {
    const { sharePath, linkPath } = await shareReport();
    await field.delete(sharePath);
    expect(await anonymous.get(linkPath)).toMatchObject({
      status: 404,
      data: expect.stringContaining('This report is no longer available'),
    });
  });
});
