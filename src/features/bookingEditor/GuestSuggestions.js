import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, ListRow } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatDate } from '../../utils/dateFormats';
import { formatPhone } from '../../utils/phone';
import { joinDetails, preventWrapping } from '../../utils/text';
import { useToday } from '../session/sessionHooks';
import { useListGuestsQuery } from './bookingEditorApi';

const SEARCH_DELAY_MS = 250;
const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

export function GuestSuggestions({ form, onSelect }) {
  const { t } = useTranslation('bookingEditor');
  const today = useToday();
  const name = useWatch({ control: form.control, name: 'guest_name' });
  const searchQuery = useDebouncedValue(name.trim(), SEARCH_DELAY_MS);
  const skip = searchQuery.length < MIN_QUERY_LENGTH;
  // `data` keeps the previous matches while the next ones load, so the form does not jump on each key.
  const { data: guests = [], isError } = useListGuestsQuery(searchQuery, { skip });
  if (skip || isError || guests.length === 0) return null;

  return (
    <View className="-mt-1.5 gap-1.5">
      <AppText variant="caption" tone="mutedText">
        {t('returningGuests')}
      </AppText>
      {guests.slice(0, MAX_SUGGESTION_COUNT).map((guest) => (
        <ListRow
          key={`${guest.guest_name}/${guest.guest_phone}`}
          leading={<Avatar name={guest.guest_name} size={36} />}
          title={guest.guest_name}
          subtitle={joinDetails([
            guest.guest_phone && formatPhone(guest.guest_phone),
            preventWrapping(formatDate(guest.last_check_in, 'short', today)),
          ])}
          onPress={() => onSelect(guest)}
        />
      ))}
    </View>
  );
}
