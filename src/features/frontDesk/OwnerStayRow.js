import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { formatDateRange } from '../../utils/dateFormats';
import { joinDetails, preventWrapping } from '../../utils/text';
import { useToday } from '../session/sessionHooks';

export function OwnerStayRow({ stay, onOpenBlock }) {
  const { t } = useTranslation('frontDesk');
  const today = useToday();

  return (
    <ListRow
      icon="home-outline"
      title={t(stay.start_date === today ? 'ownerStay.starts' : 'ownerStay.ends')}
      subtitle={joinDetails([
        stay.property_name,
        stay.unit_name ?? t('ownerStay.allUnits'),
        preventWrapping(formatDateRange(stay.start_date, stay.end_date, today)),
        stay.note,
      ])}
      onPress={() => onOpenBlock({ ...stay, reason: 'owner_stay' })}
    />
  );
}
