import { ACCOUNTS } from '@levelmark/dev/accounts';
import { createFakeSiteSources } from '@levelmark/dev/fakes/siteSources';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { startTestServer } from '@levelmark/dev/testing/startTestServer';
import { millisecondsInDay } from 'date-fns/constants';
import { mapValues } from 'es-toolkit';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { siteSourceCache } from './schema';

const PATH = '/site-conditions?lat=32.7767&lng=-96.797';
const OUTAGE = new Error('Source outage');

const siteSources = mapValues(createFakeSiteSources(), (fetchValue) => vi.fn(fetchValue));
const getNowMs = vi.fn(Date.now);
const server = await startTestServer({ hasProjects: false, siteSources, getNowMs });
const client = await signIn(server.url, ACCOUNTS.field);
afterAll(server.close);

beforeEach(async () => {
  vi.resetAllMocks();
  await server.database.delete(siteSourceCache);
});

async function getConditions() {
  return (await client.request('GET', PATH)).json();
}

it('combines the three sources', async () => {
  expect(await getConditions()).toMatchObject({
    rainfallBalanceMm: -127,
    soilShrinkSwell: 'high',
    droughtCategory: 'D2',
    failedSources: [],
  });
});

it('needs a session', async () => {
  expect((await fetch(server.url + PATH)).status).toBe(401);
});

it.each(['', 'lat=32.7', 'lat=&lng=', 'lat=91&lng=0', 'lat=0&lng=-181', 'lat=north&lng=1'])(
  'answers 400 to the query "%s"',
  async (query) => {
    expect((await client.request('GET', `/site-conditions?${query}`)).status).toBe(400);
  },
);

it.each([
  [
    'fetchRainfall',
    { failedSources: ['rainfall'], rainfallBalanceMm: null, droughtCategory: 'D2' },
  ],
  [
    'fetchSoil',
    { failedSources: ['soil'], soilUnit: null, soilShrinkSwell: 'unknown', droughtCategory: 'D2' },
  ],
  ['fetchDrought', { failedSources: ['drought'], droughtCategory: null, soilShrinkSwell: 'high' }],
])('keeps the other values when %s fails', async (name, expected) => {
  siteSources[name].mockRejectedValue(OUTAGE);
  expect(await getConditions()).toMatchObject(expected);
});

it('does not count a source without data as failed', async () => {
  siteSources.fetchDrought.mockResolvedValue(null);
  expect(await getConditions()).toMatchObject({ droughtCategory: null, failedSources: [] });
});

it('answers 503 when every source fails', async () => {
  for (const fetchValue of Object.values(siteSources)) fetchValue.mockRejectedValue(OUTAGE);
  expect((await client.request('GET', PATH)).status).toBe(503);
});

it('caches a success', async () => {
  await getConditions();
  await getConditions();
  expect(siteSources.fetchSoil).toHaveBeenCalledOnce();
});

it('does not cache a failure', async () => {
  siteSources.fetchDrought.mockRejectedValueOnce(OUTAGE);
  await getConditions();
  expect(await getConditions()).toMatchObject({ droughtCategory: 'D2' });
});

it('fetches the drought category again on the next day', async () => {
  await getConditions();
  getNowMs.mockReturnValue(Date.now() + millisecondsInDay);
  siteSources.fetchDrought.mockResolvedValue({ droughtCategory: 'D3' });
  expect(await getConditions()).toMatchObject({ droughtCategory: 'D3' });
});
