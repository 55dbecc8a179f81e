import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { navigateToTab, ROUTES } from '../../navigation/routes';
import { formatDateRange } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { useToday } from '../session/sessionHooks';

export function OwnerStayRow({ stay }) {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const today = useToday();

  function openBlock() {
    navigateToTab(navigation, ROUTES.calendar, {
      blockId: stay.id,
      propertyId: stay.property_id,
      date: stay.start_date,
    });
  }

  return (
    <ListRow
      icon="home-outline"
      title={t(stay.start_date === today ? 'ownerStay.starts' : 'ownerStay.ends')}
      subtitle={joinDetails([
        stay.property_name,
        stay.unit_name ?? t('ownerStay.allUnits'),
        formatDateRange(stay.start_date, stay.end_date, today),
        stay.note,
      ])}
      onPress={openBlock}
    />
  );
}
