import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components';
import { formatDate } from '../../utils/dateFormats';
import { addDays } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

/** Names the day whose arrivals are listed, and links to the other day. */
export function ArrivalsHeader({ frontDesk, isTomorrow, onSelectList }) {
  const { t } = useTranslation('frontDesk');
  const { today, tomorrow_arrivals: tomorrowArrivals } = frontDesk;
  return isTomorrow ? (
    <SectionHeader
      variant="muted"
      title={joinDetails([t('common:tomorrow'), formatDate(addDays(today, 1))])}
      actionLabel={t('backToToday')}
      onAction={() => onSelectList('arrivals')}
    />
  ) : (
    <SectionHeader
      variant="muted"
      title={joinDetails([t('common:today'), formatDate(today)])}
      actionLabel={t('tomorrowLink', { count: tomorrowArrivals.length })}
      onAction={() => onSelectList('tomorrow_arrivals')}
    />
  );
}
