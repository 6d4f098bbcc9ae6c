import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatLength } from './format';
import { parseLengthMm } from './parseLength';

const SEED = 20_270_108;

describe('parseLengthMm', () => {
  it.each([
    [`12' 6"`, 3810],
    [`12'6`, 3810],
    ['12ft 6in', 3810],
    ['12 FT. 6 IN.', 3810],
    ['12 feet, 6 inches', 3810],
    [`12'-6 1/2"`, 3822.7],
    [`12' - 6-1/2"`, 3822.7],
    [`12' 6½"`, 3822.7],
    [`12' 1/2"`, 3670.3],
    [`12'.5"`, 3670.3],
    ['12’ 6”', 3810],
    ['12′ 6″', 3810],
    [`12' 6''`, 3810],
    ['12.5', 3810],
    ['3,81 m', 3810],
    ['0,125 m', 125],
    ['381 cm', 3810],
    ['3 m 81 cm', 3810],
    ['3,810.0 mm', 3810],
    ['\u00a03810\u202fmm\n', 3810],
    ['−3 mm', -3],
    [`-1' 6"`, -457.2],
    ['+2"', 50.8],
  ])('parses %j', (text, expectedMm) => {
    expect(parseLengthMm(text, 'ft')).toBeCloseTo(expectedMm, 6);
  });

  it('applies defaultUnit to a bare fraction', () => {
    expect(parseLengthMm('3/16', 'in')).toBeCloseTo(4.7625, 6);
  });

  it('returns positive zero for "-0"', () => {
    expect(parseLengthMm('-0', 'mm')).toBe(0);
  });

  it.each([
    '',
    '-',
    '.',
    'ft',
    '12 6',
    '12-6',
    '12 x 14',
    '1.2.3',
    '1e3',
    '1/0',
    '0/0',
    '61/2"',
    '3,810 m',
    '3 m 5',
    '3 m²',
    '12 yd',
    `12' 12"`,
    `6" 12'`,
    `12' 6 cm`,
    `12.5' 6"`,
    `12' 6" 3"`,
    '--3',
    'Infinity',
    '9'.repeat(400),
  ])('rejects %j', (text) => {
    expect(parseLengthMm(text, 'ft')).toBeNull();
  });

  it('parses the output of formatLength to within its rounding', async () => {
    const lengthsM = fc.double({ min: 0, max: 200, noNaN: true });
    const property = fc.property(
      lengthsM,
      fc.constantFrom('imperial', 'metric'),
      (lengthM, units) => {
        const parsedMm = parseLengthMm(formatLength(lengthM, units), 'mm') ?? NaN;
        expect(Math.abs(parsedMm - lengthM * 1000)).toBeLessThan(5.001);
      },
    );
    await fc.assert(property, { seed: SEED });
  });

  it('returns a finite number or null for any text', async () => {
    const texts = fc.string({ unit: fc.constantFrom(...`0123456789 .,/-'"mftinc½−`) });
    const property = fc.property(texts, (text) => {
      expect(parseLengthMm(text, 'ft') ?? 0).toSatisfy(Number.isFinite);
    });
    await fc.assert(property, { seed: SEED, numRuns: 5000 });
  });
});
