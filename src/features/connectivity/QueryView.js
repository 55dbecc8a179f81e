import { useTranslation } from 'react-i18next';

import { isAccessError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { EmptyState, ErrorState } from '../../components';
import { useIsOffline } from './connectivityHooks';

/**
 * Renders a query's skeleton, offline state, error or `children(data)`.
 *
 * It reads `currentData`, which survives a refetch but never belongs to other arguments, such as the
 * previous scope. A failed refetch keeps the content, unless the record is gone or no longer accessible.
 * `className` styles the offline and error states.
 */
export function QueryView({ query: { currentData, error, refetch }, skeleton, className, children }) {
  const { t } = useTranslation('session');
  const isOffline = useIsOffline();

  if (error && isAccessError(error)) {
    return (
      <ErrorState
        title={t('unavailable')}
        message={getErrorMessage(error)}
        onRetry={refetch}
        className={className}
      />
    );
  }
  if (currentData !== undefined) return children(currentData);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t(error?.code === 'timeout' ? 'errors:codes.timeout' : 'offline.message')}
        actionLabel={t('common:actions.retry')}
        onAction={refetch}
        className={className}
      />
    );
  }
  return error ? (
    <ErrorState message={getErrorMessage(error)} onRetry={refetch} className={className} />
  ) : (
    skeleton
  );
}
