import { expect, test } from 'vitest';

import {
  formatElevation,
  formatLength,
  preventMeasurementBreaks,
  subtractDisplayedMm,
} from './format';

test.each([
  [-45.72, 'imperial', '−1.8 in'],
  [3.81, 'imperial', '+0.2 in'],
  [-1, 'imperial', '0.0 in'],
  [-12, 'metric', '−12 mm'],
  [-0.4, 'metric', '0 mm'],
])('formats an elevation of %d mm in %s units as %s', (valueMm, units, expected) => {
  expect(formatElevation(valueMm, units)).toBe(expected);
});

test.each([
  [3.8227, `12' 6 1/2"`],
  [3.657, `12' 0"`],
])('formats a length of %d m as %s', (lengthM, expected) => {
  expect(formatLength(lengthM, 'imperial')).toBe(expected);
});

test('subtracts values as they are displayed', () => {
  expect(subtractDisplayedMm(1.4, -1.4, 'metric')).toBe(2);
});

test.each([
  `12' 0"`,
  `12' 6 1/2"`,
  '−1.8 in',
  '1 3/16 in',
  '12 mm',
  '3.82 m',
  '18.5 m²',
  '2,004 sq ft',
])('allows a line break around %s, but not within it', (measurement) => {
  expect(preventMeasurementBreaks(`about ${measurement} here`).split(' ')).toHaveLength(3);
});

test('allows a line break before a word that starts like a unit', () => {
  expect(preventMeasurementBreaks('10 months')).toBe('10 months');
});
