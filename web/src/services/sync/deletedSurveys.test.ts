import { createTombstone } from '@levelmark/core';
import { buildProject, buildReading } from '@levelmark/dev/testing/syncRecords';
import { describe, expect, it } from 'vitest';

import { createChange } from './createChange';
import { receiveRecords, syncSlice } from './syncSlice';
import { INITIAL_SYNC_STATE } from './syncState';

const { project, survey } = buildProject();
const STATE = syncSlice.reducer(
  { ...INITIAL_SYNC_STATE, memberId: 'office', projectCursors: { [project.id]: 3 } },
  receiveRecords([
    { record: survey, updatedBy: 'field', version: 2 },
    { record: buildReading(survey, 0, 1), updatedBy: 'office', version: 5 },
  ]),
);

function receiveDeletion(version: number) {
  const deletion = { record: createTombstone(survey), updatedBy: 'field', version };
  return syncSlice.reducer(STATE, receiveRecords([deletion]));
}

describe('a survey deletion', () => {
  it('is a conflict when it preceded an edit of this page', () => {
    expect(receiveDeletion(4).conflictCopies).toMatchObject([{ record: survey }]);
  });

  it('is no conflict when it followed the edits of this page', () => {
    expect(receiveDeletion(6).conflictCopies).toEqual([]);
  });

  it('is sent with the versions that the page has pulled', () => {
    const { seenVersions } = createChange(STATE, createTombstone(survey), 0);
    expect(seenVersions).toEqual({ index: 2, content: 3 });
  });
});
