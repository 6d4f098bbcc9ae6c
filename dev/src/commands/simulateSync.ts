import { parseArgs } from 'node:util';

import { formatCount } from '@levelmark/core';
import { range, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { RunCounts } from '../simulation/runSimulation';
import { startSimulator } from '../simulation/startSimulator';

const PROGRESS_INTERVAL = 50;

const optionsSchema = z.object({
  seed: z.coerce.number().int().nonnegative(),
  'run-count': z.coerce.number().int().positive(),
});

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    'run-count': { type: 'string', default: '20' },
  },
});
const { data: options, error } = optionsSchema.safeParse(values);
if (error) {
  console.error(z.prettifyError(error));
  process.exit(2);
}

const simulator = await startSimulator();
const passedRuns: RunCounts[] = [];
for (const seed of range(options.seed, options.seed + options['run-count'])) {
  try {
    passedRuns.push(await simulator.runSeed(seed));
  } catch (failure) {
    console.error(
      `Failed. Repeat it with: npm run simulate:sync -- --seed ${seed} --run-count 1\n`,
      failure instanceof Error ? failure.stack : failure,
    );
    process.exitCode = 1;
  }
  if (seed % PROGRESS_INTERVAL === 0) console.log(`Finished seed ${seed}`);
}
await simulator.close();

const getTotal = (name: keyof RunCounts): number => sumBy(passedRuns, (counts) => counts[name]);
const totals = [
  formatCount(getTotal('editCount'), 'edit'),
  formatCount(getTotal('photoCount'), 'photo'),
  formatCount(getTotal('conflictCount'), 'conflict copy', 'conflict copies'),
  formatCount(getTotal('killCount'), 'kill'),
  formatCount(getTotal('deletionCount'), 'project or survey deletion'),
  formatCount(getTotal('evictionCount'), 'eviction'),
  formatCount(getTotal('serverRestoreCount'), 'server restore'),
];
console.log(
  `${passedRuns.length} of ${formatCount(options['run-count'], 'run')} passed: ${totals.join(', ')}`,
);
