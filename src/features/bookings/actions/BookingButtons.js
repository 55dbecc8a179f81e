import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useWriteDisabledReason } from '../../connectivity/connectivityHooks';
import { useToday } from '../../session/sessionHooks';
import { getDisallowedReason, PRIMARY_ACTIONS } from './actionRules';

/** Call, an optional `secondaryAction` and the stay's next step, with the reason when that is disabled. */
export function BookingButtons({ booking, secondaryAction, pendingAction, onAction, compact, className }) {
  const { t } = useTranslation('bookings');
  const today = useToday();
  const isNarrowScreen = useIsNarrowScreen();
  const offlineReason = useWriteDisabledReason();
  const primaryAction = PRIMARY_ACTIONS[booking.status];
  const isLeavingLater = primaryAction === 'check_out' && booking.check_out > today;
  const getDisabledReason = (action) => offlineReason ?? getDisallowedReason(action, booking, today);

  function renderWriteButton(action, props) {
    const isPending = pendingAction === action;
    return (
      <Button
        label={t(`actions.${action}`)}
        compact={compact}
        loading={isPending}
        disabled={Boolean(getDisabledReason(action) || (pendingAction && !isPending))}
        onPress={() => onAction(action, booking)}
        {...props}
      />
    );
  }

  return (
    <ButtonRow note={primaryAction && getDisabledReason(primaryAction)} className={className}>
      {booking.guest_phone ? (
        <Button
          label={t('actions.call')}
          icon={isNarrowScreen && secondaryAction ? undefined : 'call-outline'}
          variant="secondary"
          compact={compact}
          onPress={() => onAction('call', booking)}
          className={primaryAction ? '' : 'grow'}
        />
      ) : null}
      {secondaryAction && renderWriteButton(secondaryAction, { variant: 'secondary' })}
      {primaryAction &&
        renderWriteButton(primaryAction, {
          variant: isLeavingLater ? 'secondary' : 'primary',
          className: 'grow',
        })}
    </ButtonRow>
  );
}
