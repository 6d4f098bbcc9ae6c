import { randomUUID } from 'node:crypto';

import { test as serverTest } from '@levelmark/dev/testing/serverTest';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { runMaintenance } from '../operations/maintenance';
import { countAttempt } from './attemptLimiter';
import { attemptCounters } from './schema';

/** `tryAttempt` resolves to false when the attempt is over a limit. */
const test = serverTest.extend('tryAttempt', async ({ server }) => {
  await server.database.delete(attemptCounters);
  const attempt = { action: 'sign-in', ipAddress: '192.0.2.1', email: 'member@example.com' };
  return (overrides) =>
    countAttempt(server.dependencies, { ...attempt, ...overrides }).then(
      () => true,
      (error) => (error.code === 'rate_limited' ? false : Promise.reject(error)),
    );
});

const runConcurrently = (count, operation) => Promise.all(range(count).map(() => operation()));

test('allows exactly 10 of many concurrent attempts', async ({ tryAttempt }) => {
  expect((await runConcurrently(30, tryAttempt)).filter(Boolean)).toHaveLength(10);
});

test('limits one IP address to 100 attempts across emails', async ({ tryAttempt }) => {
  const results = await runConcurrently(101, () =>
    tryAttempt({ email: `${randomUUID()}@example.com` }),
  );
  expect(results.filter(Boolean)).toHaveLength(100);
});

test.for([
  { first: '192.0.2.1', second: '192.0.2.2', isAllowed: true },
  { first: '192.0.2.1', second: '::ffff:192.0.2.1', isAllowed: false },
  { first: '2001:db8::1', second: '2001:db8::2', isAllowed: false },
  { first: '2001:db8::1', second: '2001:db8:0:1::1', isAllowed: true },
])(
  'after 10 attempts from $first, allows one from $second: $isAllowed',
  async ({ first, second, isAllowed }, { tryAttempt }) => {
    await runConcurrently(10, () => tryAttempt({ ipAddress: first }));
    expect(await tryAttempt({ ipAddress: second })).toBe(isAllowed);
  },
);

test('allows a reset request after 10 failed sign-ins', async ({ tryAttempt }) => {
  await runConcurrently(10, tryAttempt);
  expect(await tryAttempt({ action: 'forgot-password' })).toBe(true);
});

test('allows 10 more attempts in the next window', async ({ tryAttempt, clock }) => {
  await runConcurrently(11, tryAttempt);
  clock.advanceDays(1);
  expect((await runConcurrently(11, tryAttempt)).filter(Boolean)).toHaveLength(10);
});

test('maintenance deletes expired counters', async ({ server, tryAttempt, clock }) => {
  await tryAttempt();
  clock.advanceDays(1);
  await runMaintenance(server.dependencies);
  expect(await server.database.$count(attemptCounters)).toBe(0);
});
