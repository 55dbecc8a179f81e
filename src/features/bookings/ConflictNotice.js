import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { Notice } from '../../components';
import { navigateToTab, ROUTES } from '../../navigation/routes';

/** Opens the booking or the block that a 409 names. */
export function openConflict(navigation, conflict) {
  if (conflict.type === 'booking') navigation.push(ROUTES.bookingOverview, { bookingId: conflict.id });
  else navigateToTab(navigation, ROUTES.calendar, { blockId: conflict.id, date: conflict.start_date });
}

/**
 * Explains a refused write, with a View link when `error` names a conflicting record.
 * `onBeforeView` lets a sheet close before the record opens.
 */
export function ConflictNotice({ error, onBeforeView, className }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!error) return null;

  function viewConflict() {
    onBeforeView?.();
    openConflict(navigation, error.conflict);
  }

  return (
    <Notice
      message={getErrorMessage(error)}
      actionLabel={error.conflict && t('actions.view')}
      onAction={viewConflict}
      className={className}
    />
  );
}
