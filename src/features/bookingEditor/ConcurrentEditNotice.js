import { useTranslation } from 'react-i18next';

import { AppText, Notice } from '../../components';
import { formatFieldValue } from '../bookings/overview/fieldValues';
import { useOrganisation } from '../session/sessionHooks';

function formatField(field, booking, { t, organisation }) {
  if (field === 'property_id') return booking.property_name;
  if (field === 'unit_id') return booking.unit_name;
  if (field === 'status') return t(`common:bookingStatus.${booking.status}`);
  return formatFieldValue(field, booking[field], organisation);
}

/** Lists the `changedFields` that someone else saved. The form's own values differ in `replacedFields`. */
export function ConcurrentEditNotice({ booking, changedFields, replacedFields }) {
  const { t } = useTranslation('bookingEditor');
  const organisation = useOrganisation();
  const name = booking.events.at(-1).member_name || t('concurrentEdit.unknownMember');
  const changeLines = changedFields.map((field) =>
    t(replacedFields.includes(field) ? 'concurrentEdit.replacedChange' : 'concurrentEdit.change', {
      label: t(`fields.${field}`),
      value: formatField(field, booking, { t, organisation }),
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
