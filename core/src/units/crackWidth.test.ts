import { describe, expect, it } from 'vitest';

import { formatCrackWidth } from './crackWidth';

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
