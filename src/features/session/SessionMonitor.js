import { useLiveUpdates } from '../liveUpdates/useLiveUpdates';
import { useGetMeQuery } from './sessionApi';

/** Mounted while a user is signed in: keeps their memberships and the data on screen current. */
export function SessionMonitor() {
  useGetMeQuery();
  useLiveUpdates();
  return null;
}
