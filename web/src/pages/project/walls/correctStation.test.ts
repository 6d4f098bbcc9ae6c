import { expect, it } from 'vitest';

import { correctStation } from './correctStation';

const STATIONS = [
  { distM: 0, valueMm: 0 },
  { distM: 1, valueMm: 20 },
];
const LEVEL_PROFILE = { profileType: 'level', stations: STATIONS };
const PLUMB_PROFILE = { profileType: 'plumb', baseGapMm: 150, stations: STATIONS };

const listValuesMm = ({ profile }) => profile.stations.map(({ valueMm }) => valueMm);

it('takes the text as the reading of a level profile', () => {
  expect(listValuesMm(correctStation(LEVEL_PROFILE, 1, '-12', 'metric'))).toEqual([0, -12]);
});

it('takes the text as the gap of a plumb profile', () => {
  expect(listValuesMm(correctStation(PLUMB_PROFILE, 1, '120', 'metric'))).toEqual([0, 30]);
});

it('keeps the other gaps when the base gap is corrected', () => {
  expect(listValuesMm(correctStation(PLUMB_PROFILE, 0, '160', 'metric'))).toEqual([0, 30]);
});

it.each([
  ['', 'Enter a number'],
  ['-5', 'Enter a gap of 0 or more'],
  ['700', 'Enter a reading between 0 and 650 mm'],
])('rejects the gap "%s"', (text, error) => {
  expect(correctStation(PLUMB_PROFILE, 1, text, 'metric')).toEqual({ error });
});
