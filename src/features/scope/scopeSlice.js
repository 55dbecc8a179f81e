import { createSlice } from '@reduxjs/toolkit';

/** The scope last chosen on this device, by membership id. */
export const scopeSlice = createSlice({
  name: 'scope',
  initialState: {},
  reducers: {
    scopesRestored: (state, { payload }) => payload,
    scopeSelected(state, { payload: { membershipId, scope } }) {
      state[membershipId] = scope;
    },
  },
  selectors: {
    selectStoredScope: (state, membershipId) => state[membershipId],
  },
});

export const { scopeSelected, scopesRestored } = scopeSlice.actions;
export const { selectStoredScope } = scopeSlice.selectors;
