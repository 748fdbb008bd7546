import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_SESSION_STATE, type SessionState } from '../services/session/sessionState';

/** Mirrors `Session.state`. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_SESSION_STATE,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SessionState>) => action.payload,
  },
});

export const { sessionChanged } = sessionSlice.actions;
