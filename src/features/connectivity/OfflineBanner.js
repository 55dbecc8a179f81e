import { useTranslation } from 'react-i18next';

import { isAccessError } from '../../api/apiError';
import { Banner } from '../../components';
import { formatDateTime, formatTime, getDateInZone } from '../../utils/instants';
import { useOrganisation } from '../session/sessionHooks';
import { useIsOffline } from './connectivityHooks';

function formatUpdateTime(updatedAt, zone) {
  const isToday = getDateInZone(updatedAt, zone) === getDateInZone(Date.now(), zone);
  return isToday ? formatTime(updatedAt, zone) : formatDateTime(updatedAt, zone);
}

/** Says that the app is offline, or that a refresh of `query` failed, and how old the query's data is. */
export function OfflineBanner({ query = {}, className }) {
  const { t } = useTranslation('session');
  const { timezone } = useOrganisation();
  const isOffline = useIsOffline();
  const { currentData, error, fulfilledTimeStamp } = query;
  const time = currentData && formatUpdateTime(fulfilledTimeStamp, timezone);

  if (isOffline)
    return (
      <Banner className={className} message={time ? t('offline.updated', { time }) : t('offline.banner')} />
    );
  if (!time || !error || isAccessError(error)) return null;
  return <Banner className={className} icon="alert-circle-outline" message={t('refreshFailed', { time })} />;
}
