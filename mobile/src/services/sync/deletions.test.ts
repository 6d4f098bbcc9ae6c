import { createTombstone } from '@levelmark/core';
import { buildReading } from '@levelmark/dev/testing/syncRecords';
import { createSyncScenario, interceptNextResponse } from '@levelmark/dev/testing/syncScenario';
import { beforeEach, describe, expect, test } from 'vitest';

import { selectConflicts } from '../store/localWorkSelectors';
import { restoreConflictCopy } from './conflicts';

let api, phone, tablet, project, survey;

beforeEach(async () => {
  ({ api, phone, tablet, project, survey } = await createSyncScenario());
});

const isDeletedOnServer = (record) => api.listRecords().find(({ id }) => id === record.id).deleted;
const listTabletConflicts = () => selectConflicts(tablet.getState(), project.id);

describe.each(['survey', 'project'])('the deletion of a %s', (recordType) => {
  let tombstone;

  beforeEach(async () => {
    tombstone = createTombstone({ survey, project }[recordType]);
    await phone.pushRecords([buildReading(survey, 0, 7)]);
  });

  test('loses to a reading that the device had not pulled', async () => {
    await tablet.pushRecords([tombstone]);
    expect(listTabletConflicts()).toMatchObject([
      { current: { record: { deleted: false } }, copy: { record: { deleted: true } } },
    ]);
  });

  test('loses to a reading that was pulled between the deletion and its push', async () => {
    interceptNextResponse(tablet, () => tablet.saveRecords([tombstone]));
    await tablet.syncAll();
    expect(isDeletedOnServer(tombstone)).toBe(false);
  });

  test('applies when its conflict copy is restored', async () => {
    await tablet.pushRecords([tombstone]);
    restoreConflictCopy(tablet.getSession(), listTabletConflicts()[0]);
    await tablet.syncAll();
    expect(isDeletedOnServer(tombstone)).toBe(true);
  });

  test('applies when the device had pulled the reading', async () => {
    await tablet.syncAll();
    await tablet.pushRecords([tombstone]);
    expect(isDeletedOnServer(tombstone)).toBe(true);
  });

  test('does not conflict with a reading of the same device', async () => {
    await phone.saveRecords([buildReading(survey, 1, 7)]);
    interceptNextResponse(phone, () => phone.saveRecords([tombstone]));
    await phone.syncAll();
    expect(phone.getSyncState(project.id)).toBe('synced');
  });
});

test('deletes a survey although another survey has unseen work', async () => {
  const followUp = { ...survey, id: 'followUp' };
  await phone.pushRecords([followUp, buildReading(followUp, 0, 7)]);
  await tablet.pushRecords([createTombstone(survey)]);
  expect(isDeletedOnServer(survey)).toBe(true);
});
