import { createSlice } from '@reduxjs/toolkit';

import { signedOut, userLoaded } from '../session/sessionSlice';

const initialState = { userId: null, draftsByKey: {} };

/** Unsaved input that an expired session interrupted. It stays in memory, for the same user only. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload: { userId, key, draft } }) {
      state.userId = userId;
      state.draftsByKey[key] = draft;
    },
    draftRemoved(state, { payload: key }) {
      delete state.draftsByKey[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(userLoaded, (state, { payload: user }) => (user.id === state.userId ? state : initialState)),
  selectors: {
    selectDraft: (state, key) => state.draftsByKey[key],
  },
});

export const { draftRemoved, draftSaved } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
