import { randomBytes } from 'node:crypto';

import {
  createApiClient,
  createChange,
  pullProjectContent,
  readBytes,
  readSuccessBody,
} from '@levelmark/dev/testing/apiClient';
import { test } from '@levelmark/dev/testing/processTest';
import { createSampleJpeg } from '@levelmark/dev/testing/sampleFiles';
import { createTestCompany } from '@levelmark/dev/testing/testCompany';
import {
  createTestMedia,
  createTestProject,
  createTestReading,
} from '@levelmark/dev/testing/testRecords';
import { sql } from 'drizzle-orm';
import { range, retry } from 'es-toolkit';
import { expect, vi } from 'vitest';

const COMPANY_COUNT = 20;
const DEVICE_COUNT = 200;
const REQUESTS_PER_DEVICE = 3;
const TIMEOUT_MS = 300_000;

/** Sends each request to the next instance in turn, and repeats a failed one unchanged. */
function createLoadBalancer(instances) {
  const counts = { attempts: 0, successes: 0 };
  async function sendWithRetry(session, sendRequest) {
    const sendToNextInstance = () =>
      sendRequest(createApiClient(instances[counts.attempts++ % instances.length].url, session));
    await retry(sendToNextInstance, { retries: 50, delay: 100 });
    counts.successes += 1;
  }
  return { counts, sendWithRetry };
}

async function runDevice(session, { sendWithRetry }) {
  const { project, survey } = createTestProject(session);
  const photo = createTestMedia(project, 'photo');
  const photoBytes = Buffer.concat([await createSampleJpeg(), randomBytes(200_000)]);
  const readings = range(20).map((index) => createTestReading(survey, index, index));
  const projectChanges = [project, survey, photo].map((record) => createChange(record));
  const readingChanges = readings.map((record) => createChange(record));

  await sendWithRetry(session, (client) => client.sync({ changes: projectChanges }));
  await sendWithRetry(session, (client) =>
    client.upload(photo.id, photoBytes).then(readSuccessBody),
  );
  await sendWithRetry(session, (client) => client.sync({ changes: readingChanges }));
  return { session, photo, photoBytes, readings };
}

test(
  '200 devices lose nothing when an instance is killed and the database connections drop',
  { timeout: TIMEOUT_MS },
  async ({ database, startInstance }) => {
    const [killed, surviving] = await Promise.all([startInstance(), startInstance()]);
    const companies = await Promise.all(
      range(COMPANY_COUNT).map(() => createTestCompany({ url: surviving.url, database })),
    );
    const loadBalancer = createLoadBalancer([killed, surviving]);
    const waitForProgress = (fraction) =>
      vi.waitUntil(
        () => loadBalancer.counts.successes >= fraction * DEVICE_COUNT * REQUESTS_PER_DEVICE,
        { timeout: TIMEOUT_MS, interval: 5 },
      );
    async function injectFaults() {
      await waitForProgress(0.4);
      await killed.stop('SIGKILL');
      await waitForProgress(0.65);
      await database.execute(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
      );
    }

    const runs = range(DEVICE_COUNT).map((index) =>
      runDevice(companies[index % COMPANY_COUNT].field, loadBalancer),
    );
    const [devices] = await Promise.all([Promise.all(runs), injectFaults()]);

    expect(loadBalancer.counts.attempts).toBeGreaterThan(loadBalancer.counts.successes);
    for (const { session, photo, photoBytes, readings } of devices) {
      const client = createApiClient(surviving.url, session);
      expect(await pullProjectContent(client, photo.projectId)).toMatchObject([photo, ...readings]);
      expect(photoBytes.equals(await readBytes(client.request('GET', `/media/${photo.id}`)))).toBe(
        true,
      );
    }
  },
);
