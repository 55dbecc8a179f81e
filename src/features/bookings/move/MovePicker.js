import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, displayToast, Notice, SkeletonList, useConfirm } from '../../../components';
import { playSuccessHaptic } from '../../../utils/haptics';
import { useWriteDisabledReason } from '../../connectivity/connectivityHooks';
import { QueryView } from '../../connectivity/QueryView';
import { useMoveBookingMutation } from '../bookingsApi';
import { ConflictNotice } from '../ConflictNotice';
import { StayCard } from '../overview/StayCard';
import { MoveOptionList } from './MoveOptionList';
import { useMoveOptionsQuery } from './useMoveOptionsQuery';

export function MoveSkeleton() {
  return <SkeletonList rowCount={4} className="p-4" />;
}

export function MovePicker({ booking, onMoved }) {
  const { t } = useTranslation('bookings');
  const query = useMoveOptionsQuery(booking);
  const offlineReason = useWriteDisabledReason();
  const { confirm, confirmDialog } = useConfirm();
  const [moveBooking, { error, isLoading }] = useMoveBookingMutation();

  async function confirmMove({ kind, unit, occupant }) {
    const values = {
      name: booking.guest_name,
      unit: unit.name,
      otherName: occupant?.guest_name,
      previousUnit: booking.unit_name,
    };
    const hasGuestInHouse = booking.status === 'in_house' || occupant?.status === 'in_house';
    const isConfirmed = await confirm({
      title: t(`move.${kind}.title`, values),
      message: t(`move.${kind}.message`, { ...values, context: hasGuestInHouse ? 'today' : undefined }),
      confirmLabel: t(`move.${kind}.confirm`),
    });
    if (!isConfirmed) return;

    const result = await moveBooking({
      id: booking.id,
      unit_id: unit.id,
      swap_booking_id: occupant?.booking_id,
    });
    if (result.error) return;
    playSuccessHaptic();
    displayToast({ message: t(`move.${kind}.result`, values) });
    onMoved();
  }

  const header = (
    <View className="gap-3 pb-1">
      <StayCard booking={booking} />
      <AppText variant="secondary" tone="mutedText">
        {t('move.explanation', { context: booking.status, unit: booking.unit_name })}
      </AppText>
      {offlineReason ? <Notice tone="pending" message={offlineReason} /> : null}
    </View>
  );

  return (
    <>
      <ConflictNotice error={error} className="mx-4 my-3" />
      <QueryView query={query} skeleton={<MoveSkeleton />}>
        {(options) => (
          <MoveOptionList
            options={options}
            header={header}
            disabled={isLoading || Boolean(offlineReason)}
            onSelect={confirmMove}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {confirmDialog}
    </>
  );
}
