import { describe, expect, it } from 'vitest';

import { formatCrackWidth, parseCrackWidth } from './crackWidth';

describe('formatCrackWidth', () => {
  it.each([
    [0.1, '< 1/64 in'],
    [0.4, '1/64 in'],
    [4.7625, '3/16 in'],
    [25.4, '1 in'],
    [31.75, '1 1/4 in'],
  ])('formats %d mm as %s', (widthMm, expectedText) => {
    expect(formatCrackWidth(widthMm, 'imperial')).toBe(expectedText);
  });

  it('keeps hundredths of a millimetre in metric', () => {
    expect(formatCrackWidth(0.25, 'metric')).toBe('0.25 mm');
  });
});

describe('parseCrackWidth', () => {
  it.each([
    ['0.1', 'metric', 0.1],
    ['100', 'metric', 100],
    ['1/4', 'imperial', 6.35],
  ] as const)('accepts %s in %s units', (text, units, widthMm) => {
    expect(parseCrackWidth(text, units)).toEqual({ widthMm });
  });

  it.each([
    ['0.09', 'metric'],
    ['100.1', 'metric'],
    ['4', 'imperial'],
    ['1/', 'imperial'],
  ] as const)('rejects %s in %s units', (text, units) => {
    expect(parseCrackWidth(text, units)).toHaveProperty('error');
  });
});
