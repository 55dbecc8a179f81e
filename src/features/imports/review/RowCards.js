import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Icon, StatusPill } from '../../../components';
import { ROUTES } from '../../../navigation/routes';
import { formatDate, formatDateRange } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { useMoneyFormatter, useOrganisation, useToday } from '../../session/sessionHooks';
import { describeRefusal } from '../importMessages';

/** A row that the import leaves out. With a `bookingId` it opens that booking. */
function RowCard({ row, tone, lines, bookingId }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const openBooking = () => navigation.push(ROUTES.bookingOverview, { bookingId });
  return (
    <Card padding="compact" onPress={bookingId ? openBooking : undefined} className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <StatusPill tone={tone} label={t('rowNumber', { rowNumber: row.row_number })} />
        <AppText variant="rowTitle" numberOfLines={1} className="flex-1">
          {row.guest_name}
        </AppText>
        {bookingId ? <Icon name="chevron-forward" size={18} tone="mutedText" /> : null}
      </View>
      {lines.map((line) => (
        <AppText key={line} variant="secondary" tone="secondaryText">
          {line}
        </AppText>
      ))}
    </Card>
  );
}

export function RefusedRowCard({ row }) {
  const { currency } = useOrganisation();
  const bookingId = row.conflict?.type === 'booking' ? row.conflict.id : undefined;
  return <RowCard row={row} tone="error" lines={[describeRefusal(row, currency)]} bookingId={bookingId} />;
}

export function ChangedRowCard({ row }) {
  const { t } = useTranslation('imports');
  const formatAmount = useMoneyFormatter();
  const today = useToday();

  function formatValue(field, value) {
    if (field === 'status') return t(`common:bookingStatus.${value}`);
    return field === 'room_revenue' ? formatAmount(value) : formatDate(value, 'short', today);
  }

  const lines = row.differences.map(({ field, booking_value, file_value }) =>
    t('review.difference', {
      field: t(`fields.${field}`),
      bookingValue: formatValue(field, booking_value),
      fileValue: formatValue(field, file_value),
    }),
  );
  return <RowCard row={row} tone="pending" lines={lines} bookingId={row.booking_id} />;
}

export function DuplicateRowCard({ row }) {
  const { t } = useTranslation('imports');
  const line = row.booking_id
    ? t('review.duplicateOfBooking')
    : t('review.duplicateOfRow', { rowNumber: row.original_row_number });
  return <RowCard row={row} tone="neutral" lines={[line]} bookingId={row.booking_id} />;
}

export function PreviewRowCard({ row }) {
  const formatAmount = useMoneyFormatter();
  const today = useToday();
  return (
    <Card padding="compact" className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <AppText variant="rowTitle" numberOfLines={1} className="flex-1">
          {row.guest_name}
        </AppText>
        <StatusPill status={row.status} />
      </View>
      <AppText variant="secondary" tone="mutedText" numberOfLines={1}>
        {joinDetails([row.property_name, row.unit_name])}
      </AppText>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="secondary" tone="mutedText">
          {formatDateRange(row.check_in, row.check_out, today)}
        </AppText>
        <AppText weight="bold" tabular>
          {formatAmount(row.room_revenue)}
        </AppText>
      </View>
    </Card>
  );
}
