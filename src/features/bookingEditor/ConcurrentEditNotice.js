import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '../../components';
import { joinDetails } from '../../utils/text';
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

  return (
    <View role="alert" aria-live="polite" className="gap-2.5 rounded-row bg-pendingTint p-3">
      <View className="flex-row gap-2.5">
        <Icon name="people-outline" tone="pending" />
        <AppText variant="label" tone="pending" className="flex-1">
          {t('concurrentEdit.title', { name })}
        </AppText>
      </View>
      {changedFields.length > 0 ? (
        <View role="list" className="gap-2 rounded-control bg-surface px-3 py-2.5">
          {changedFields.map((field) => (
            <View key={field} role="listitem">
              <AppText variant="caption" tone="mutedText">
                {joinDetails([
                  t(`fields.${field}`),
                  replacedFields.includes(field) && t('concurrentEdit.replaced'),
                ])}
              </AppText>
              <AppText weight="semibold">{formatField(field, booking, { t, organisation })}</AppText>
            </View>
          ))}
        </View>
      ) : null}
      <AppText variant="secondary" tone="pending">
        {t('concurrentEdit.instruction')}
      </AppText>
    </View>
  );
}
