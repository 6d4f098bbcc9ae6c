import { expect, it } from 'vitest';

import { buildValueAxis } from './chartAxes';

it.each(['imperial', 'metric'])('repeats no %s label on a wide axis of small values', (units) => {
  const labels = buildValueAxis([0, 18], 40, units).ticks.map(({ label }) => label);
  expect(labels).toEqual([...new Set(labels)]);
});
