import axios from 'axios';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startSimulator } from './startSimulator';

let simulator;

beforeAll(async () => {
  simulator = await startSimulator();
});
afterAll(() => simulator.close());

test.each([1, 2, 3])('three devices converge and lose no edit with seed %i', async (seed) => {
  const { editCount } = await simulator.runSeed(seed);
  expect(editCount).toBeGreaterThan(10);
});

test('fails when the server withholds the loser of a conflict', async () => {
  const sendWithoutLosers = async (config) => {
    const response = await axios.getAdapter('http')(config);
    if (config.url !== '/sync') return response;
    return {
      ...response,
      data: response.data.replaceAll('"status":"conflict"', '"status":"applied"'),
    };
  };
  await expect(simulator.runSeed(1, sendWithoutLosers)).rejects.toThrow('Accepted edits were lost');
});

test('fails when a deletion is sent without seenVersions', async () => {
  const sendWithoutSeenVersions = (config) => {
    const data =
      config.url === '/sync' ? config.data.replaceAll('seenVersions', 'unknownField') : config.data;
    return axios.getAdapter('http')({ ...config, data });
  };
  await expect(simulator.runSeed(6, sendWithoutSeenVersions)).rejects.toThrow('hides unseen edits');
});
