import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** False until the server has refused the cookie, which scripts cannot read. */
  isSignedOut: boolean;
  /** Why the session ended, for the sign-in page. */
  notice?: string;
}

const INITIAL_STATE: SessionState = { isSignedOut: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    startSession: () => INITIAL_STATE,
    endSession: (state, { payload: notice }: PayloadAction<string | undefined>) => ({
      isSignedOut: true,
      notice: notice ?? state.notice,
    }),
  },
});

export const { startSession, endSession } = sessionSlice.actions;
