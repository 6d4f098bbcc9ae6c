import { createTombstone } from '@levelmark/core';
import { buildPhotoPin, buildProject } from '@levelmark/dev/testing/syncRecords';
import { configureStore } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';

import { keepCurrentVersion, restoreConflictCopy } from './conflicts';
import { selectDeletedSurveys } from './selectors';
import { receiveRecords, syncSlice } from './syncSlice';

const { project, survey } = buildProject();
const currentPin = buildPhotoPin(survey, 'pin', ['first']);
const copy = { changeId: 'change', record: buildPhotoPin(survey, 'pin', ['second']) };

function createStoreWithRecord(record) {
  const store = configureStore({ reducer: { sync: syncSlice.reducer } });
  store.dispatch(receiveRecords([{ record, version: 1, updatedBy: 'member' }]));
  return store;
}

test.each([keepCurrentVersion, restoreConflictCopy])(
  '%o keeps the photos of both versions',
  (resolveConflict) => {
    const store = createStoreWithRecord(currentPin);
    store.dispatch(resolveConflict(copy));
    expect(store.getState().sync.queuedChanges[0].record.mediaIds.toSorted()).toEqual([
      'first',
      'second',
    ]);
  },
);

test('discards the photos of a rejected change with it', () => {
  const store = createStoreWithRecord(currentPin);
  store.dispatch(keepCurrentVersion({ ...copy, rejectionMessage: 'Too many photos' }));
  expect(store.getState().sync.queuedChanges).toEqual([]);
});

test('restores a deleted survey from its copy', () => {
  const store = createStoreWithRecord(createTombstone(survey));
  expect(selectDeletedSurveys(store.getState(), project.id)).toHaveLength(1);
  store.dispatch(restoreConflictCopy({ changeId: 'change', record: survey }));
  expect(selectDeletedSurveys(store.getState(), project.id)).toEqual([]);
});
