import { buildReading } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario } from '@levelmark/dev/testing/syncScenario';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let api, phone, survey, listServerValues;

beforeEach(async () => {
  vi.useFakeTimers();
  ({ api, phone, survey, listServerValues } = await createSyncScenario());
  phone.getSession().scheduler.start();
  await vi.advanceTimersByTimeAsync(0);
  api.requestLog.length = 0;
});
afterEach(() => {
  vi.useRealTimers();
});

test('sends a series of edits in one request after a second', async () => {
  await phone.saveRecords([buildReading(survey, 0, 1)]);
  await phone.saveRecords([buildReading(survey, 1, 2)]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(listServerValues()).toEqual([1, 2]);
  expect(api.requestLog).toHaveLength(1);
});

test('syncs every 30 seconds', async () => {
  await vi.advanceTimersByTimeAsync(90_000);
  expect(api.requestLog).toHaveLength(3);
});

test.each(['networkMonitor', 'foregroundMonitor'])(
  'syncs at once when %s becomes true',
  async (monitorName) => {
    phone.adapters[monitorName].setState(false);
    await vi.advanceTimersByTimeAsync(0);
    await phone.saveRecords([buildReading(survey, 0, 1)]);
    phone.adapters[monitorName].setState(true);
    await vi.advanceTimersByTimeAsync(0);
    expect(listServerValues()).toEqual([1]);
  },
);

test('syncs only once in the background', async () => {
  phone.adapters.foregroundMonitor.setState(false);
  await vi.advanceTimersByTimeAsync(600_000);
  expect(api.requestLog).toHaveLength(1);
});

test('resumes its interval when it is restarted after a stop in the background', async () => {
  const { scheduler } = phone.getSession();
  phone.adapters.foregroundMonitor.setState(false);
  scheduler.stop();
  phone.adapters.foregroundMonitor.setState(true);
  scheduler.start();
  await vi.advanceTimersByTimeAsync(0);
  api.requestLog.length = 0;
  await vi.advanceTimersByTimeAsync(30_000);
  expect(api.requestLog).toHaveLength(1);
});

test('doubles the delay after each refusal', async () => {
  api.switches.refusal = { code: 'service_unavailable' };
  await phone.getSession().scheduler.syncNow();
  await vi.advanceTimersByTimeAsync(2000 + 4000 + 8000 + 16_000);
  expect(api.requestLog).toHaveLength(5);
});

test('keeps a project pending while the server is slow', async () => {
  api.switches.delayMs = 20_000;
  await phone.saveRecords([buildReading(survey, 0, 1)]);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(phone.getSyncState(survey.projectId)).toBe('pending');
  await vi.advanceTimersByTimeAsync(1000);
  expect(phone.getSyncState(survey.projectId)).toBe('synced');
});

test('queues one further sync however many are requested during a slow one', async () => {
  api.switches.delayMs = 5000;
  for (let count = 0; count < 5; count += 1) {
    void phone.getSession().scheduler.syncNow();
    await vi.advanceTimersByTimeAsync(100);
  }
  await vi.advanceTimersByTimeAsync(29_000);
  expect(api.requestLog).toHaveLength(2);
});

test('leaves no timer once it is stopped', () => {
  phone.getSession().scheduler.stop();
  expect(vi.getTimerCount()).toBe(0);
});
