import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { AppText, BottomSheet, Button, ButtonRow, SectionHeader } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { colors } from '../../styles/colors';
import { formatDate } from '../../utils/dateFormats';
import { addDays } from '../../utils/dates';
import { BlockListItem } from '../blocks/BlockListItem';
import { BookingListItem } from '../bookings/BookingListItem';
import { useOpenBooking } from '../bookings/useOpenBooking';
import { useWriteDisabledReason } from '../connectivity/connectivityHooks';
import { useToday } from '../session/sessionHooks';
import { countFreeUnits, describeDay, listDaySections } from './calendarDays';

const CONTENT_STYLE = {
  gap: 8,
  paddingHorizontal: 16,
  paddingVertical: 12,
  backgroundColor: colors.pageBackground,
};

/** A day's stays and blocks. It hides while a booking that it opened covers the screen. */
export function DaySheet({ propertyId, calendar, day, onOpenBlock, onBlockNight, onClose }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const today = useToday();
  const offlineReason = useWriteDisabledReason();
  const isFull = day.unit_count > 0 && countFreeUnits(day) === 0;
  const disabledReason = offlineReason ?? (isFull ? t('day.noneFree') : undefined);

  const openBooking = useOpenBooking();

  function openBlock(block) {
    onClose();
    onOpenBlock(block);
  }

  function bookNight() {
    onClose();
    navigation.navigate(ROUTES.bookingEditor, {
      initialValues: { property_id: propertyId, check_in: day.date, check_out: addDays(day.date, 1) },
    });
  }

  function renderItem({ item, section }) {
    if (section.key === 'blocks') return <BlockListItem block={item} onPress={openBlock} />;
    return <BookingListItem booking={item} onPress={openBooking} />;
  }

  const footer = (
    <ButtonRow note={disabledReason}>
      <Button
        variant="secondary"
        label={t('day.block')}
        disabled={Boolean(disabledReason)}
        onPress={() => onBlockNight(day.date)}
      />
      <Button
        label={t('newBooking')}
        disabled={Boolean(disabledReason)}
        onPress={bookNight}
        className="grow"
      />
    </ButtonRow>
  );

  return (
    <BottomSheet
      visible={isFocused}
      scrollable={false}
      title={formatDate(day.date, 'headline', today)}
      subtitle={describeDay(day)}
      footer={footer}
      onClose={onClose}
    >
      <SectionList
        sections={listDaySections(calendar, day.date)}
        renderItem={renderItem}
        renderSectionHeader={({ section }) => (
          <SectionHeader variant="muted" title={t(`day.sections.${section.key}`)} />
        )}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={
          <AppText tone="mutedText" align="center" className="py-6">
            {t('day.empty')}
          </AppText>
        }
        contentContainerStyle={CONTENT_STYLE}
      />
    </BottomSheet>
  );
}
