import { describe, expect, it } from 'vitest';

import { applySurveyEdit } from '../records/content';
import { computeElevations } from './computeElevations';
import {
  createCorrection,
  deleteCorrection,
  getThresholdOffsetMm,
  validateCorrectionOffset,
} from './corrections';
import { addReading, createTestSurvey } from './testSurvey';

const emptyContent = createTestSurvey();
const carpet = createCorrection(emptyContent.survey, 'carpet', { name: 'Carpet', offsetMm: 12 });
const content = addReading(applySurveyEdit(emptyContent, [carpet]), { x: 2, y: 1 }, 10, carpet.id);

describe('corrections', () => {
  it('subtracts the offset and keeps the measured value', () => {
    expect(computeElevations(content)[1]).toMatchObject({ valueMm: -2, reading: { valueMm: 10 } });
  });

  it('applies an edited offset to the readings that were already taken', () => {
    const edited = applySurveyEdit(content, [{ ...carpet, offsetMm: 15 }]);
    expect(computeElevations(edited)[1]?.valueMm).toBe(-5);
  });

  it('returns a reading to its measured value when its correction is deleted', () => {
    const edited = applySurveyEdit(content, deleteCorrection(content, carpet));
    expect(computeElevations(edited)[1]?.valueMm).toBe(10);
  });

  it.each([
    { method: 'zeroed', knownEntryMm: -5, newEntryMm: 7, knownOffsetMm: 0, expected: 12 },
    { method: 'rod', knownEntryMm: 1200, newEntryMm: 1188, knownOffsetMm: 0, expected: 12 },
    { method: 'zeroed', knownEntryMm: 10, newEntryMm: 6, knownOffsetMm: 12, expected: 8 },
  ] as const)(
    'derives $expected mm from $method entries at a threshold',
    ({ expected, ...entries }) => {
      expect(getThresholdOffsetMm(entries)).toBe(expected);
    },
  );

  it('rejects an offset above 500 mm', () => {
    expect(validateCorrectionOffset(-501, 'imperial')).toBe(
      'The difference can be at most 19.6 in',
    );
  });
});
