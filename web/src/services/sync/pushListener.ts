import { isAnyOf } from '@reduxjs/toolkit';

import { getErrorMessage } from '../api/requestErrors';
import { startSession } from '../sessionSlice';
import type { StartListening } from '../store';
import { exchangeRecords } from './exchangeRecords';
import { selectSaveState } from './selectors';
import { finishPush, queueChanges, retryPush, startPush } from './syncSlice';

const RETRY_DELAY_MS = 10_000;

/** Pushes queued changes, one request at a time, until none is left. */
export function addPushListener(startListening: StartListening): void {
  startListening({
    actionCreator: queueChanges,
    effect: async (_, api) => {
      api.unsubscribe();
      while (selectSaveState(api.getState()) !== 'saved') {
        if (api.getState().session.isSignedOut) {
          await api.take(startSession.match);
          continue;
        }
        api.dispatch(startPush());
        try {
          await api.dispatch(exchangeRecords(api.getState().sync.sentChanges));
          api.dispatch(finishPush());
        } catch (error) {
          api.dispatch(finishPush(getErrorMessage(error)));
          await api.take(isAnyOf(retryPush, startSession), RETRY_DELAY_MS);
        }
      }
      api.subscribe();
    },
  });
}
