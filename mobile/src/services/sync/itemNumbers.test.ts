import { createTombstone } from '@levelmark/core';
import { buildCrack, buildPhotoPin } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario, interceptNextResponse } from '@levelmark/dev/testing/syncScenario';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { selectConflicts } from '../store/localWorkSelectors';
import { restoreConflictCopy } from './conflicts';

let phone, tablet, project, survey, followUp;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  ({ phone, tablet, project, survey } = await createSyncScenario());
  followUp = { ...survey, id: 'followUp' };
  await tablet.pushRecords([buildCrack(survey, 'first', 'C1')]);
});
afterEach(() => {
  vi.useRealTimers();
});

async function readCrackLabels(device) {
  const { surveys } = await device.openProject(project.id);
  const cracks = surveys.flatMap(({ planItems }) => planItems);
  return Object.fromEntries(cracks.map(({ id, label }) => [id, label]));
}

async function readPinNumbers(device) {
  const { surveys } = await device.openProject(project.id);
  return surveys.flatMap(({ photoPins }) => photoPins.map(({ pinNumber }) => pinNumber));
}

describe('a crack whose number another device synced first', () => {
  let second;

  beforeEach(async () => {
    second = buildCrack(survey, 'second', 'C1');
    await phone.saveRecords([second]);
  });

  test('has the next number on both devices', async () => {
    await phone.syncAll();
    await tablet.syncAll();
    for (const device of [phone, tablet])
      expect(await readCrackLabels(device)).toEqual({ first: 'C1', second: 'C2' });
  });

  test('leaves the other new cracks their numbers', async () => {
    await phone.pushRecords([buildCrack(survey, 'third', 'C2')]);
    expect(await readCrackLabels(phone)).toEqual({ first: 'C1', second: 'C3', third: 'C2' });
  });

  test('shares its new number with its copy in a follow-up', async () => {
    const copy = { ...buildCrack(followUp, 'copy', 'C1'), originalCrackId: second.id };
    await phone.pushRecords([followUp, copy]);
    expect(await readCrackLabels(phone)).toMatchObject({ second: 'C2', copy: 'C2' });
  });

  test('takes an edit made during the push without a conflict', async () => {
    interceptNextResponse(phone, () => phone.saveRecords([{ ...second, widthMm: 2 }]));
    await phone.syncAll();
    expect(phone.getSyncState(project.id)).toBe('synced');
    expect(await readCrackLabels(phone)).toMatchObject({ second: 'C2' });
  });

  test('keeps its new number when an edit has the old one', async () => {
    await phone.syncAll();
    await phone.saveRecords([{ ...second, widthMm: 2 }]);
    expect(await readCrackLabels(phone)).toMatchObject({ second: 'C2' });
  });

  test('keeps its new number when the other crack is deleted', async () => {
    await phone.syncAll();
    await tablet.pushRecords([createTombstone(buildCrack(survey, 'first', 'C1'))]);
    expect(await readCrackLabels(tablet)).toEqual({ second: 'C2' });
  });
});

describe('a deleted crack whose number was used again', () => {
  let first;

  beforeEach(async () => {
    first = buildCrack(survey, 'first', 'C1');
    await phone.syncAll();
  });

  const reuseNumber = () =>
    tablet.pushRecords([createTombstone(first), buildCrack(survey, 'second', 'C1')]);

  test('is renumbered when its deletion is undone', async () => {
    await reuseNumber();
    await tablet.pushRecords([first]);
    expect(await readCrackLabels(tablet)).toEqual({ first: 'C2', second: 'C1' });
  });

  test('is renumbered when its conflict copy is restored', async () => {
    await phone.saveRecords([{ ...first, widthMm: 2 }]);
    vi.advanceTimersByTime(1000);
    await reuseNumber();
    await phone.syncAll();
    restoreConflictCopy(phone.getSession(), selectConflicts(phone.getState(), project.id)[0]);
    await phone.syncAll();
    expect(await readCrackLabels(phone)).toEqual({ first: 'C2', second: 'C1' });
  });
});

test('renumbers a new crack in a follow-up whose number an earlier survey has', async () => {
  await phone.pushRecords([followUp, buildCrack(followUp, 'second', 'C1')]);
  expect(await readCrackLabels(phone)).toEqual({ first: 'C1', second: 'C2' });
});

test('reserves the crack numbers of a deleted survey for its restore', async () => {
  await tablet.pushRecords([createTombstone(survey)]);
  await tablet.pushRecords([followUp, buildCrack(followUp, 'second', 'C1')]);
  expect(await readCrackLabels(tablet)).toEqual({ second: 'C2' });
});

test('numbers the cracks of each series separately', async () => {
  const basement = { ...survey, id: 'basement', seriesId: 'basement' };
  await phone.pushRecords([basement, buildCrack(basement, 'second', 'C1')]);
  expect(await readCrackLabels(phone)).toEqual({ first: 'C1', second: 'C1' });
});

test('numbers the pins of each survey separately', async () => {
  await tablet.pushRecords([buildPhotoPin(survey, 'firstPin', [])]);
  await phone.pushRecords([followUp, buildPhotoPin(followUp, 'secondPin', [])]);
  expect(await readPinNumbers(phone)).toEqual([1, 1]);
});

test('renumbers a pin whose number another device synced first', async () => {
  await tablet.pushRecords([buildPhotoPin(survey, 'firstPin', [])]);
  await phone.pushRecords([buildPhotoPin(survey, 'secondPin', [])]);
  expect(await readPinNumbers(phone)).toEqual([1, 2]);
});
