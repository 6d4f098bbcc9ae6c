import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { describe, expect, it } from 'vitest';
import { receiveExchange, startPush, syncSlice } from './syncSlice';
import { INITIAL_SYNC_STATE } from './syncState';

const [PIN] = buildSampleHouse().later.photoPins;
const SENT_CHANGE = { changeId: 'sent', baseVersion: 1, record: { ...PIN, caption: 'First' } };
const LATER_CHANGE = { changeId: 'later', baseVersion: 1, record: { ...PIN, caption: 'Second' } };
const STATE = {
  ...INITIAL_SYNC_STATE,
  databaseEpoch: 'first',
  sentChanges: [SENT_CHANGE],
  queuedChanges: [LATER_CHANGE],
};

function reduceResponse(fields: object) {
  const response = {
    databaseEpoch: 'first',
    serverTime: 0,
    results: [],
    records: [],
    projectCursors: {},
    companyVersion: 1,
    ...fields,
  };
  return syncSlice.reducer(
    STATE,
    receiveExchange({ changes: [SENT_CHANGE], response, receivedAtMs: 0 }),
  );
}

describe('syncSlice', () => {
  it('resends an unanswered change unchanged', () => {
    expect(syncSlice.reducer(STATE, startPush()).sentChanges).toEqual([SENT_CHANGE]);
  });

  it('bases an edit made during a push on the applied version', () => {
    const result = {
      status: 'applied',
      changeId: 'sent',
      current: { record: SENT_CHANGE.record, version: 7 },
    };
    expect(reduceResponse({ results: [result] }).queuedChanges).toEqual([
      { ...LATER_CHANGE, baseVersion: 7 },
    ]);
  });

  it('keeps the base version of an edit made on a change that lost', () => {
    const result = {
      status: 'conflict',
      changeId: 'sent',
      current: { record: PIN, version: 7 },
      loser: { record: SENT_CHANGE.record },
    };
    expect(reduceResponse({ results: [result] }).queuedChanges).toEqual([LATER_CHANGE]);
  });

  it('keeps a rejected change as a conflict copy', () => {
    const result = { status: 'rejected', changeId: 'sent', message: 'This project was deleted.' };
    expect(reduceResponse({ results: [result] }).conflictCopies).toMatchObject([
      { record: SENT_CHANGE.record },
    ]);
  });

  it('resets base versions when the database epoch changes', () => {
    expect(reduceResponse({ databaseEpoch: 'restored' }).sentChanges).toEqual([
      { ...SENT_CHANGE, baseVersion: 0 },
    ]);
  });
});
