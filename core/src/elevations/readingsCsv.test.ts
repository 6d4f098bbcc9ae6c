import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { applySurveyEdit, type SurveyContent } from '../records/content';
import { createCorrection } from './corrections';
import { buildReadingsCsv, getReadingsCsvFileName } from './readingsCsv';
import { addGarage, addReading, createTestSurvey } from './testSurvey';

const content = addReading(createTestSurvey(), { x: 3, y: 1 }, -25.4, 'carpet');

function parseRows(exported: SurveyContent): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(buildReadingsCsv(exported, 'imperial'), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

describe('buildReadingsCsv', () => {
  it('lists the reference as 0', () => {
    expect(parseRows(content)[0]).toMatchObject({
      Point: 'B2',
      'Elevation (in)': '0',
      Note: 'Reference',
    });
  });

  it('gives the measured and the corrected value as plain numbers', () => {
    const carpet = createCorrection(content.survey, 'carpet', { name: 'Carpet', offsetMm: 12.7 });
    expect(parseRows(applySurveyEdit(content, [carpet]))[1]).toMatchObject({
      'Measured (in)': '-1',
      Correction: 'Carpet',
      'Elevation (in)': '-1.5',
    });
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1', '\t=1', '＝1', '=1\n+2'])(
    'keeps the room name %j from running as a formula',
    (label) => {
      expect(parseRows(addGarage(content, { label }))[1]?.Room).toBe(`'${label}`);
    },
  );

  it('keeps quotes, commas and line breaks in one cell', () => {
    const label = 'Den, 12" step\n=1';
    expect(parseRows(addGarage(content, { label }))[1]?.Room).toBe(label);
  });
});

describe('getReadingsCsvFileName', () => {
  it('removes path separators from the client name', () => {
    const project = { ...buildSampleHouse().content.project, clientName: '../Núñez / Lee' };
    expect(getReadingsCsvFileName(project, content.survey)).toBe(
      'Núñez Lee Main floor readings 2027-01-08.csv',
    );
  });
});
