import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionMenuSheet, IconButton } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { colors } from '../../styles/colors';
import { formatDateRange } from '../../utils/dateFormats';
import { addDays, getYear } from '../../utils/dates';
import { useScope } from '../scope/useScope';
import { useToday } from '../session/sessionHooks';
import { createBookingsExport, createRevenueExport } from './csvExports';
import { useCsvShare } from './useCsvShare';

/** A header button that shares the bookings of `dates` (end exclusive) or the revenue of their year. */
export function ShareButton({ dates }) {
  const { t } = useTranslation('exports');
  const { scope, scopeName } = useScope();
  const today = useToday();
  const menu = useDisclosure();
  const { shareCsv, isDownloading, disabledReason } = useCsvShare();
  const lastDate = addDays(dates.endDate, -1);
  const year = getYear(lastDate);
  const actions = [
    {
      label: t('menu.revenue', { year }),
      icon: 'bar-chart-outline',
      disabledReason,
      onPress: () => shareCsv(createRevenueExport(scope, year)),
    },
    {
      label: t('menu.bookings', { dates: formatDateRange(dates.startDate, lastDate, today) }),
      icon: 'reader-outline',
      disabledReason,
      onPress: () => shareCsv(createBookingsExport(scope, dates)),
    },
  ];

  return (
    <>
      {isDownloading ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('preparing')}
          color={colors.action}
          className="-mr-1 h-11 w-11"
        />
      ) : (
        <IconButton icon="share-outline" label={t('share')} onPress={menu.open} className="-mr-1" />
      )}
      <ActionMenuSheet
        visible={menu.isOpen}
        title={t('share')}
        subtitle={scopeName}
        actions={actions}
        onClose={menu.close}
      />
    </>
  );
}
