import { SAMPLE_COMPANY_DATA } from '@levelmark/dev/seed/sampleCompany';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { expect, test } from 'vitest';

import { describeConflict } from './describeConflict';

const { content, later, records } = buildSampleHouse();
const context = { content, companyData: SAMPLE_COMPANY_DATA, units: 'imperial' };
const reading = later.readings.find(({ nodeId }) => nodeId.startsWith('x'));

test('names a reading by its grid label', () => {
  expect(describeConflict(reading, reading, context).title).toMatch(/^Reading [A-Z]\d+$/);
});

test('quotes the name of a room', () => {
  const room = later.planItems.find(({ label }) => label === 'Kitchen');
  expect(describeConflict(room, room, context).title).toBe('Room “Kitchen”');
});

test('lists only the differing field, in the display units', () => {
  const { differences } = describeConflict(
    { ...reading, valueMm: 25.4 },
    { ...reading, valueMm: -12.7 },
    context,
  );
  expect(differences).toEqual([{ label: 'Value', currentText: '+1.0 in', copyText: '−0.5 in' }]);
});

test('shows an empty field as None', () => {
  const { differences } = describeConflict(
    { ...content.project, notes: '' },
    { ...content.project, notes: 'Dog in the yard' },
    context,
  );
  expect(differences).toEqual([
    { label: 'Notes', currentText: 'None', copyText: 'Dog in the yard' },
  ]);
});

test('shows a deletion of any record of the sample house', () => {
  for (const record of records) {
    expect(describeConflict({ ...record, deleted: true }, record, context).differences).toEqual([
      { label: 'State', currentText: 'Deleted', copyText: 'Kept' },
    ]);
  }
});

test('lists no difference for the number of a crack', () => {
  const crack = later.planItems.find(({ kind }) => kind === 'crack');
  expect(describeConflict(crack, { ...crack, label: 'C99' }, context).differences).toEqual([]);
});

test('names the deletion of a survey that lost', () => {
  const { title } = describeConflict(later.survey, { ...later.survey, deleted: true }, context);
  expect(title).toBe('Survey not deleted');
});
