import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOffline } from './connectivitySlice';

export function useIsOffline() {
  return useSelector(selectIsOffline);
}

/** The `disabledReason` of a button that writes: a message while offline, otherwise undefined. */
export function useWriteDisabledReason() {
  const { t } = useTranslation('session');
  return useIsOffline() ? t('offline.writesDisabled') : undefined;
}
