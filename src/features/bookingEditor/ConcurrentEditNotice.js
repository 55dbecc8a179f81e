import { useTranslation } from 'react-i18next';

import { AppText, Notice } from '../../components';
import { formatDate } from '../../utils/dateFormats';
import { formatPhone } from '../../utils/phone';
import { useMoneyFormatter } from '../session/sessionHooks';

function formatField(field, booking, { t, formatAmount }) {
  const value = booking[field];
  if (value === null || value === '') return t('concurrentEdit.emptyValue');
  const formatters = {
    property_id: () => booking.property_name,
    unit_id: () => booking.unit_name,
    check_in: formatDate,
    check_out: formatDate,
    guest_phone: formatPhone,
    room_revenue: formatAmount,
    channel: () => t(`common:channel.${value}`),
    status: () => t(`common:bookingStatus.${value}`),
  };
  return (formatters[field] ?? String)(value);
}

/** Lists the `changedFields` that someone else saved. The form's own values differ in `replacedFields`. */
export function ConcurrentEditNotice({ booking, changedFields, replacedFields }) {
  const { t } = useTranslation('bookingEditor');
  const formatAmount = useMoneyFormatter();
  const name = booking.events.at(-1).member_name || t('concurrentEdit.unknownMember');
  const changeLines = changedFields.map((field) =>
    t(replacedFields.includes(field) ? 'concurrentEdit.replacedChange' : 'concurrentEdit.change', {
      label: t(`fields.${field}`),
      value: formatField(field, booking, { t, formatAmount }),
    }),
  );

  const message = (
    <>
      <AppText variant="label" tone="pending">
        {t('concurrentEdit.title', { name })}
      </AppText>
      {['', ...changeLines, t('concurrentEdit.instruction')].join('\n')}
    </>
  );
  return <Notice tone="pending" icon="people-outline" message={message} />;
}
