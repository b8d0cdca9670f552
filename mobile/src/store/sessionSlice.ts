import type { SignIn } from '@qris/core/api/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `expired` is the server's doing, so the sign-in screen explains it. */
export type SessionEnd = 'signedOut' | 'expired';

type SessionState = { current: SignIn | null; lastEnd: SessionEnd | null };

const initialState: SessionState = { current: null, lastEnd: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionSaved: (_state, action: PayloadAction<SignIn>) => ({ current: action.payload, lastEnd: null }),
    sessionEnded: (_state, action: PayloadAction<SessionEnd>) => ({ current: null, lastEnd: action.payload }),
  },
});

export const { sessionSaved, sessionEnded } = sessionSlice.actions;
