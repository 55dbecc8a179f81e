import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { Notice } from '../../components';
import { navigateToTab, ROUTES } from '../../navigation/routes';

/** Opens the booking or the block that a 409 names. */
export function openConflict(navigation, conflict) {
  if (conflict.type === 'booking') navigation.push(ROUTES.bookingOverview, { bookingId: conflict.id });
  else navigateToTab(navigation, ROUTES.calendar, { blockId: conflict.id });
}

/**
 * Explains a refused write, with a View link when `error` names a conflicting record.
 * `onBeforeView` lets a sheet close before the record opens. `onViewBlock(id)` opens a block over the
 * current screen; without it the link leaves for the Calendar tab.
 */
export function ConflictNotice({ error, onBeforeView, onViewBlock, className }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!error) return null;

  function viewConflict() {
    onBeforeView?.();
    if (onViewBlock && error.conflict.type === 'block') onViewBlock(error.conflict.id);
    else openConflict(navigation, error.conflict);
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
