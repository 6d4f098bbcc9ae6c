import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { readingSchema } from '../records/reading';
import { formatElevationValue } from '../units/format';
import { parseEntryMm } from './entryText';
import {
  convertEntryToReading,
  formatEntry,
  type Instrument,
  listQuickEntriesMm,
  ZEROED_INSTRUMENT,
  zeroInstrument,
} from './instrument';
import { addReading, createTestSurvey } from './testSurvey';

const METRIC = { instrument: ZEROED_INSTRUMENT, units: 'metric' } as const;
const IMPERIAL = { instrument: ZEROED_INSTRUMENT, units: 'imperial' } as const;
const ROD: Instrument = { method: 'rod', zeroEntryMm: 1200 };

function storeAndDisplayEntry(text: string): string {
  const result = convertEntryToReading(parseEntryMm(text, 'imperial') ?? NaN, IMPERIAL);
  if ('error' in result) return result.error;
  const { readings } = addReading(createTestSurvey(), { x: 2, y: 1 }, result.valueMm);
  const storedReading = readingSchema.parse(JSON.parse(JSON.stringify(readings[0])));
  return formatElevationValue(storedReading.valueMm, 'imperial');
}

describe('convertEntryToReading', () => {
  it('acceptance 7: rejects 600 mm with the range', () => {
    expect(convertEntryToReading(600, METRIC)).toEqual({
      error: 'Enter a reading between −500 and +500 mm',
    });
  });

  it.each([-500, 500])('accepts %d mm', (valueMm) => {
    expect(convertEntryToReading(valueMm, METRIC)).toEqual({ valueMm });
  });

  it('names the range in inches', () => {
    expect(convertEntryToReading(-501, IMPERIAL)).toEqual({
      error: 'Enter a reading between −19.6 and +19.6 in',
    });
  });

  it('names the range of a rod in rod readings', () => {
    expect(convertEntryToReading(12, { ...METRIC, instrument: ROD })).toEqual({
      error: 'Enter a reading between 700 and 1700 mm',
    });
  });

  it('rejects an entry that its correction takes out of range', () => {
    expect(convertEntryToReading(-450, { ...METRIC, correctionOffsetMm: 100 })).toHaveProperty(
      'error',
    );
  });

  it('treats a larger rod reading as lower', () => {
    expect(convertEntryToReading(1212, { ...METRIC, instrument: ROD })).toEqual({ valueMm: -12 });
  });

  it('keeps every 0.1 in step through storage and display', () => {
    const texts = range(1, 197).flatMap((tenths) =>
      ['+', '−'].map((sign) => sign + (tenths / 10).toFixed(1)),
    );
    expect(texts.map(storeAndDisplayEntry)).toEqual(texts);
  });

  it.each(['−0', '−0.0', '−0.04'])('displays %s in as 0.0', (text) => {
    expect(storeAndDisplayEntry(text)).toBe('0.0');
  });
});

describe('zeroInstrument', () => {
  it.each([
    ['zeroed', -7],
    ['rod', -17],
  ] as const)('relates a moved %s instrument to a node at −12 mm', (method, valueMm) => {
    const instrument = zeroInstrument(method, 900, -12);
    expect(convertEntryToReading(905, { ...METRIC, instrument })).toEqual({ valueMm });
  });
});

describe('listQuickEntriesMm', () => {
  it.each([
    ['imperial', '−0.3 −0.2 −0.1 0.0 +0.1'],
    ['metric', '−6 −4 −2 0 +2'],
  ] as const)('lists five %s steps around the previous value', (units, expected) => {
    expect(
      listQuickEntriesMm(-2.4, units)
        .map((entryMm) => formatEntry(entryMm, true, units))
        .join(' '),
    ).toBe(expected);
  });
});
