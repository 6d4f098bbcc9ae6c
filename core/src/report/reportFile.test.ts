import { expect, it } from 'vitest';

import { formatReportFileName } from './reportFile';

const SURVEY_DATE = Date.UTC(2027, 0, 8);

it('names the file after the client and the survey date', () => {
  expect(formatReportFileName('Muñoz Residence', SURVEY_DATE)).toBe(
    'Muñoz Residence foundation survey 2027-01-08.pdf',
  );
});

it('removes path separators and reserved characters', () => {
  expect(formatReportFileName('../Unit #4: A/B', SURVEY_DATE)).toBe(
    'Unit 4 A B foundation survey 2027-01-08.pdf',
  );
});

it('shortens a long name without splitting a character', () => {
  expect(formatReportFileName('🏠'.repeat(100), undefined)).toBe(
    `${'🏠'.repeat(50)} foundation survey.pdf`,
  );
});
