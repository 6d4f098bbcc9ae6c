import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { expect, test } from 'vitest';

import { getReadingId } from '../records/reading';
import { filterRecordsByType } from '../records/syncedRecord';
import { copyProjectRecords } from './copyProject';

const { records } = buildSampleHouse();

test('leaves no reference to an original id', () => {
  const copiedText = JSON.stringify(copyProjectRecords(records, 'copy-'));
  expect(records.filter(({ id }) => copiedText.includes(`"${id}"`))).toEqual([]);
});

test('keeps a reading id derived from its survey and node', () => {
  const [reading] = filterRecordsByType(copyProjectRecords(records, 'copy-'), 'reading');
  expect(reading.id).toBe(getReadingId(reading.surveyId, reading.nodeId));
});

test('drops the references to media that are not copied', () => {
  const copies = copyProjectRecords(
    records.filter(({ recordType }) => recordType !== 'media'),
    'copy-',
  );
  expect(filterRecordsByType(copies, 'photoPin').flatMap(({ mediaIds }) => mediaIds)).toEqual([]);
});
