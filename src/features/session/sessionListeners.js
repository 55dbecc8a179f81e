import { isRejectedWithValue } from '@reduxjs/toolkit';

import { isAccessError } from '../../api/apiError';
import { baseApi } from '../../api/baseApi';
import { displayToast } from '../../components';
import { i18n } from '../../locales/i18n';
import { refetchAll } from '../liveUpdates/liveUpdatesThunks';
import { membershipCacheCleared } from '../offlineCache/offlineCacheSlice';
import { sessionApi } from './sessionApi';
import { isSessionEnded, selectMembership, selectMembershipId, selectUser, userLoaded } from './sessionSlice';

function hasSameAccess(membership, otherMembership) {
  const describeAccess = ({ id, role, property_ids }) => [id, role, ...property_ids].join();
  return describeAccess(membership) === describeAccess(otherMembership);
}

function handleAccessChanges({ payload: user }, { dispatch, getOriginalState }) {
  const previousState = getOriginalState();
  const changedMemberships = (selectUser(previousState)?.memberships ?? []).filter(
    (previous) => !user.memberships.some((current) => hasSameAccess(previous, current)),
  );
  changedMemberships.forEach(({ id }) => dispatch(membershipCacheCleared(id)));

  const openMembership = selectMembership(previousState);
  if (!changedMemberships.includes(openMembership)) return;
  if (user.memberships.some(({ id }) => id === openMembership.id)) {
    dispatch(refetchAll());
  } else {
    displayToast({
      type: 'info',
      message: i18n.t('session:accessRemoved', { name: openMembership.org.name }),
    });
  }
}

export function addSessionListeners(startListening) {
  // Query keys do not name the organisation, so the cache is reset before anything renders the next one.
  startListening({
    predicate: (action, state, previousState) =>
      isSessionEnded(action) || selectMembershipId(state) !== selectMembershipId(previousState),
    effect: (action, { dispatch }) => dispatch(baseApi.util.resetApiState()),
  });

  startListening({ actionCreator: userLoaded, effect: handleAccessChanges });

  // A refusal can mean that the member's access has changed, which only GET /me tells.
  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) &&
      isAccessError(action.payload) &&
      !sessionApi.endpoints.getMe.matchRejected(action),
    effect: (action, { dispatch }) => dispatch(baseApi.util.invalidateTags(['Me'])),
  });
}
