import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, IconButton, TextLink } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useWriteDisabledReason } from '../../connectivity/connectivityHooks';
import { useToday } from '../../session/sessionHooks';
import { getDisallowedReason, getTransitionAction } from '../actions/actionRules';

const MENU_ACTIONS = {
  pending: ['extend', 'move', 'book_another', 'no_show', 'cancel', 'delete'],
  confirmed: ['extend', 'move', 'book_another', 'no_show', 'cancel'],
  in_house: ['extend', 'move', 'book_another'],
  completed: ['edit', 'book_another'],
  cancelled: ['edit_notes', 'book_another'],
};
const ACTION_APPEARANCES = {
  undo: { icon: 'arrow-undo-outline' },
  edit: { icon: 'create-outline' },
  edit_notes: { icon: 'create-outline' },
  extend: { icon: 'moon-outline' },
  move: { icon: 'swap-horizontal-outline' },
  book_another: { icon: 'duplicate-outline' },
  no_show: { icon: 'person-remove-outline', destructive: true },
  cancel: { icon: 'close-circle-outline', destructive: true },
  delete: { icon: 'trash-outline', destructive: true },
};

/** The header's Edit link and the menu of the actions that have no button of their own. */
export function BookingMenu({ booking, onAction }) {
  const { t } = useTranslation('bookings');
  const today = useToday();
  const offlineReason = useWriteDisabledReason();
  const menu = useDisclosure();
  const { status, allowed_actions: allowedActions } = booking;
  const editAction = allowedActions.find((action) => action === 'edit' || action === 'edit_notes');
  const actions = [...(allowedActions.includes('undo') ? ['undo'] : []), ...MENU_ACTIONS[status]];

  function buildMenuItem(action) {
    const transitionAction = getTransitionAction(status, booking.cancellation_reason);
    return {
      ...ACTION_APPEARANCES[action],
      label: t([`menu.${action}`, `actions.${action}`], { context: transitionAction }),
      disabledReason: getDisallowedReason(action, booking, today) ?? offlineReason,
      onPress: () => onAction(action, booking),
    };
  }

  return (
    <>
      {editAction ? (
        <TextLink
          label={t('common:actions.edit')}
          disabled={Boolean(offlineReason)}
          onPress={() => onAction(editAction, booking)}
        />
      ) : null}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={menu.open}
        className="-mr-1"
      />
      <ActionMenuSheet
        visible={menu.isOpen}
        onClose={menu.close}
        title={booking.guest_name}
        actions={actions.map(buildMenuItem)}
      />
    </>
  );
}
