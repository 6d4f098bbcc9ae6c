import { createTombstone } from '@levelmark/core';
import { buildPhotoPin, buildReading } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario } from '@levelmark/dev/testing/syncScenario';
import { beforeEach, describe, expect, test } from 'vitest';

import { selectConflicts } from '../store/localWorkSelectors';
import { keepCurrentVersions, restoreConflictCopy } from './conflicts';

let phone, tablet, project, survey;

beforeEach(async () => {
  ({ phone, tablet, project, survey } = await createSyncScenario());
});

async function pullSurveyToTablet() {
  await phone.syncAll();
  await tablet.syncAll();
  return (await tablet.openProject(project.id)).surveys[0];
}

const listPhoneConflicts = () => selectConflicts(phone.getState(), project.id);

describe('a survey that another device deleted', () => {
  beforeEach(() => tablet.pushRecords([createTombstone(survey)]));

  test('flags the project on a device that measured it meanwhile', async () => {
    await phone.pushRecords([buildReading(survey, 0, 7)]);
    expect(phone.getSyncState(project.id)).toBe('conflict');
  });

  test('returns with those readings when its copy is restored', async () => {
    await phone.pushRecords([buildReading(survey, 0, 7)]);
    restoreConflictCopy(phone.getSession(), listPhoneConflicts()[0]);
    expect((await pullSurveyToTablet()).readings).toMatchObject([{ valueMm: 7 }]);
  });

  test('flags the project when an edit is saved just after the deletion was pulled', async () => {
    await phone.syncAll();
    await phone.saveRecords([buildReading(survey, 0, 7)]);
    expect(phone.getSyncState(project.id)).toBe('conflict');
  });

  test('flags nothing on a device without unsent work', async () => {
    await phone.syncAll();
    expect(phone.getSyncState(project.id)).toBe('synced');
  });
});

test('flags nothing on the device that measured and then deleted a survey', async () => {
  await phone.pushRecords([buildReading(survey, 0, 7), createTombstone(survey)]);
  expect(phone.getSyncState(project.id)).toBe('synced');
});

describe('a pin to which two devices added a photo', () => {
  beforeEach(async () => {
    await tablet.pushRecords([buildPhotoPin(survey, 'pin', ['tabletPhoto'])]);
    await phone.pushRecords([buildPhotoPin(survey, 'pin', ['phonePhoto'])]);
  });

  test.each([
    ['the current version is kept', keepCurrentVersions],
    ['the copy is restored', (session, [conflict]) => restoreConflictCopy(session, conflict)],
  ])('has both photos after %s', async (_title, resolveConflicts) => {
    resolveConflicts(phone.getSession(), listPhoneConflicts());
    const [pin] = (await pullSurveyToTablet()).photoPins;
    expect([...pin.mediaIds].sort()).toEqual(['phonePhoto', 'tabletPhoto']);
  });
});
