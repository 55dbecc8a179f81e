import { createSlice, isAnyOf } from '@reduxjs/toolkit';

const initialState = {
  /** @type {'restoring' | 'signedIn' | 'signedOut' | 'expired'} */
  status: 'restoring',
  /** @type {import('../../api/baseApi').Schemas['Profile'] | null} The latest response of GET /me. */
  user: null,
  /** Outlives an expired session, so that the same user returns to the same organisation. */
  userId: null,
  organisationId: null,
};

function findMembership({ user, organisationId }) {
  return user?.memberships.find(({ org }) => org.id === organisationId);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, { payload: { isSignedIn, user = null, organisationId = null } }) {
      return {
        status: isSignedIn ? 'signedIn' : 'signedOut',
        user,
        userId: user?.id ?? null,
        organisationId,
      };
    },
    signedIn(state) {
      state.status = 'signedIn';
    },
    signedOut: () => ({ ...initialState, status: 'signedOut' }),
    sessionExpired(state) {
      state.status = 'expired';
      state.user = null;
    },
    userLoaded(state, { payload: user }) {
      if (state.status !== 'signedIn') return;
      const isSameUser = state.userId === user.id;
      state.user = user;
      state.userId = user.id;
      if (isSameUser && findMembership(state)) return;
      state.organisationId = user.memberships.length === 1 ? user.memberships[0].org.id : null;
    },
    organisationSelected(state, { payload: organisationId }) {
      state.organisationId = organisationId;
    },
    statementSubscriptionChanged(state, { payload: isEnabled }) {
      const membership = findMembership(state);
      if (membership) membership.monthly_statement = isEnabled;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectIsSignedIn: (state) => state.status === 'signedIn',
    selectUser: (state) => state.user,
    selectMembership: findMembership,
    selectMembershipId: (state) => findMembership(state)?.id,
  },
});

export const {
  organisationSelected,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
  statementSubscriptionChanged,
  userLoaded,
} = sessionSlice.actions;
export const { selectIsSignedIn, selectMembership, selectMembershipId, selectSessionStatus, selectUser } =
  sessionSlice.selectors;

export const isSessionEnded = isAnyOf(signedOut, sessionExpired);
