import { expect, test } from 'vitest';

import { createChangeScale, createElevationScale, getScaleColor } from './colorScale';

const INTERVAL_MM = 5.08;

test('is symmetric around 0', () => {
  const { bands } = createElevationScale([-44, 6], 5);
  expect([bands[0]?.fromMm, bands.at(-1)?.toMm]).toEqual([-45, 45]);
});

test('spans ±1 in for a nearly flat floor', () => {
  expect(createElevationScale([-2, 3], INTERVAL_MM).limitMm).toBeCloseTo(25.4);
});

test('spans ±0.5 in for small changes', () => {
  expect(createChangeScale([-2, 3], INTERVAL_MM).limitMm).toBeCloseTo(12.7);
});

test('uses a coarser interval for a wide range', () => {
  expect(createElevationScale([-300, 0], 5).intervalMm).toBe(25);
});

test.each([1, INTERVAL_MM, 25.4])(
  'keeps a change within ±0.1 in neutral at an interval of %d mm',
  (intervalMm) => {
    const scale = createChangeScale([-30, 30], intervalMm);
    expect(getScaleColor(scale, -2.54)).toBe(getScaleColor(scale, 2.54));
  },
);

test('colors a change of 0.2 in', () => {
  const scale = createChangeScale([-30, 30], INTERVAL_MM);
  expect(getScaleColor(scale, 5.08)).not.toBe(getScaleColor(scale, 0));
});
