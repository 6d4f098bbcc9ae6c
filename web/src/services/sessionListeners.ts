import { isAnyOf } from '@reduxjs/toolkit';

import { accountApi } from './api/accountApi';
import { baseApi } from './api/baseApi';
import { endSession, startSession } from './sessionSlice';
import type { StartListening } from './store';
import { loadConflictCopies } from './sync/conflictStorage';
import { resetSync } from './sync/syncSlice';

const { getSession, setPassword, signIn, signOut } = accountApi.endpoints;
const isSessionResponse = isAnyOf(
  getSession.matchFulfilled,
  signIn.matchFulfilled,
  setPassword.matchFulfilled,
);

/** A member never sees another's cache. Unsent edits survive only the same member's next sign-in. */
export function addSessionListeners(startListening: StartListening): void {
  startListening({
    predicate: isSessionResponse,
    effect: ({ payload: { member } }, api) => {
      if (member.id === api.getState().sync.memberId) return;
      api.dispatch(
        resetSync({ memberId: member.id, conflictCopies: loadConflictCopies(member.id) }),
      );
    },
  });

  startListening({
    matcher: isAnyOf(signIn.matchFulfilled, setPassword.matchFulfilled),
    effect: (_, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      dispatch(startSession());
    },
  });

  startListening({
    matcher: signOut.matchFulfilled,
    effect: (_, { dispatch }) => {
      dispatch(endSession());
      dispatch(resetSync({ conflictCopies: [] }));
    },
  });
}
