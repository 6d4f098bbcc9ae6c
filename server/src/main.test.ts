import { startPartialUpload } from '@levelmark/dev/testing/partialUpload';
import { test } from '@levelmark/dev/testing/processTest';
import { createTestCompany } from '@levelmark/dev/testing/testCompany';
import { createApiClient, sendRequest } from '@levelmark/dev/testing/apiClient';
import { saveTestReport } from '@levelmark/dev/testing/testRecords';
import { expect, vi } from 'vitest';

vi.setConfig({ testTimeout: 180_000 });

async function isHealthy({ url }) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

test('two instances start at once on an empty database', async ({ startInstance }) => {
  const instances = await Promise.all([startInstance(), startInstance()]);
  expect(await Promise.all(instances.map(isHealthy))).toEqual([true, true]);
});

test('two instances share the sign-in limit', async ({ startInstance }) => {
  const [first, second] = await Promise.all([startInstance(), startInstance()]);
  const credentials = { email: 'unknown@example.com', password: 'incorrect' };
  const postSignIn = ({ url }) => sendRequest('POST', `${url}/auth/sign-in`, credentials);
  for (let count = 0; count < 10; count += 1) await postSignIn(first);
  expect((await postSignIn(second)).status).toBe(429);
});

test('SIGTERM finishes a running upload, then exits', async ({
  storage,
  database,
  startInstance,
}) => {
  const instance = await startInstance();
  const { field } = await createTestCompany({ ...instance, database });
  const { media } = await saveTestReport(field);
  const upload = await startPartialUpload({ ...instance, ...storage }, field, media.id);

  instance.child.kill('SIGTERM');
  await expect.poll(() => isHealthy(instance), { timeout: 30_000 }).toBe(false);

  expect((await upload.finish()).status).toBe(200);
  await expect.poll(() => instance.child.exitCode, { timeout: 30_000 }).toBe(0);
});

test('an upload to a killed instance leaves no file for another to serve', async ({
  storage,
  database,
  startInstance,
}) => {
  const [killed, surviving] = await Promise.all([startInstance(), startInstance()]);
  const { field } = await createTestCompany({ ...killed, database });
  const { media } = await saveTestReport(field);
  const upload = await startPartialUpload({ ...killed, ...storage }, field, media.id);

  await Promise.all([killed.stop('SIGKILL'), upload.abort()]);

  expect(
    (await createApiClient(surviving.url, field).request('GET', `/media/${media.id}`)).status,
  ).toBe(404);
});
