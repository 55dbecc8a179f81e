import { useTranslation } from 'react-i18next';

import { BreakdownRow } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { joinDetails } from '../../utils/text';
import { useMoneyFormatter } from '../session/sessionHooks';
import { describeChange } from './changeDescriptions';
import { formatNightCount } from './metricFormats';
import { ReportCard } from './ReportCard';

export function PaceCard({ report: { pace }, onExplain }) {
  const { t } = useTranslation('performance');
  const formatAmount = useMoneyFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const hasPreviousYear = pace.some((entry) => entry.previous_year);

  function listSales(sales) {
    return [formatAmount(sales.room_revenue), formatNightCount(sales.nights_sold)];
  }

  return (
    <ReportCard title={t('metrics.pace.label')} subtitle={hasPreviousYear && t('pace.subtitle')}>
      {pace.map((entry) => (
        <BreakdownRow
          key={entry.day_count}
          title={t('pace.window', { count: entry.day_count })}
          value={isNarrowScreen ? listSales(entry).join('\n') : joinDetails(listSales(entry))}
          caption={
            entry.previous_year &&
            t('comparison.previous', { value: joinDetails(listSales(entry.previous_year)) })
          }
          delta={entry.change && describeChange(entry.change.room_revenue)}
          onPress={() => onExplain('pace')}
        />
      ))}
    </ReportCard>
  );
}
