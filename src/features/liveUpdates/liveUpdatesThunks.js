import { ALL_TAGS, baseApi, INVENTORY_TAGS, PROPERTY_TAGS } from '../../api/baseApi';
import { openEventStream } from '../../api/eventStream';
import { getDateInZone } from '../../utils/instants';
import { selectIsLive, streamStatusChanged } from '../connectivity/connectivitySlice';
import { selectMembership } from '../session/sessionSlice';
import { createRefetchScheduler } from './refetchScheduler';

const POLL_INTERVAL_MS = 10_000;
const TAGS_BY_CHANGE_TYPE = {
  booking: INVENTORY_TAGS,
  block: INVENTORY_TAGS,
  property: PROPERTY_TAGS,
  unit: PROPERTY_TAGS,
};

function getEventTags({ event, data }) {
  return (event === 'change' && TAGS_BY_CHANGE_TYPE[JSON.parse(data).type]) || ALL_TAGS;
}

function hasMidnightPassed(organisation) {
  return getDateInZone(Date.now(), organisation.timezone) > organisation.today;
}

/** Refetches the queries on screen and drops the others. */
export function refetchAll() {
  return baseApi.util.invalidateTags(ALL_TAGS);
}

/** Refetches while the stream is down and after the organisation's midnight. Returns the stop function. */
export function startPolling() {
  return (dispatch, getState) => {
    const timer = setInterval(() => {
      const membership = selectMembership(getState());
      if (!membership || !selectIsLive(getState()) || hasMidnightPassed(membership.org))
        dispatch(refetchAll());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  };
}

/** Refetches whatever the server reports as changed. Returns the stop function. */
export function startStreaming(organisationId) {
  return (dispatch, getState, { services, tokenManager }) => {
    const scheduler = createRefetchScheduler((tags) => dispatch(baseApi.util.invalidateTags(tags)));
    const closeEventStream = openEventStream({
      services,
      tokenManager,
      organisationId,
      onEvent(event) {
        dispatch(streamStatusChanged(true));
        scheduler.schedule(getEventTags(event));
      },
      onDisconnect() {
        // The refetch finds the cause at once: removed access, or an unreachable server.
        if (selectIsLive(getState())) scheduler.schedule(ALL_TAGS);
        dispatch(streamStatusChanged(false));
      },
    });

    return () => {
      closeEventStream();
      scheduler.cancel();
      dispatch(streamStatusChanged(false));
    };
  };
}
