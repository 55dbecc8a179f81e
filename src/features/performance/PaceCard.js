import { useTranslation } from 'react-i18next';

import { BreakdownRow } from '../../components';
import { joinDetails } from '../../utils/text';
import { useMoneyFormatter } from '../session/sessionHooks';
import { describeChange } from './changeDescriptions';
import { formatNightCount } from './metricFormats';
import { ReportCard } from './ReportCard';

export function PaceCard({ report: { pace }, onExplain }) {
  const { t } = useTranslation('performance');
  const formatAmount = useMoneyFormatter();
  const hasPreviousYear = pace.some((entry) => entry.previous_year);

  function describeSales({ nights_sold: nightCount, previous_year: previous }) {
    if (!previous) return formatNightCount(nightCount);
    const value = joinDetails([formatAmount(previous.room_revenue), formatNightCount(previous.nights_sold)]);
    return `${formatNightCount(nightCount)}\n${t('comparison.previous', { value })}`;
  }

  return (
    <ReportCard title={t('metrics.pace.label')} subtitle={hasPreviousYear && t('pace.subtitle')}>
      {pace.map((entry) => (
        <BreakdownRow
          key={entry.day_count}
          title={t('pace.window', { count: entry.day_count })}
          value={formatAmount(entry.room_revenue)}
          caption={describeSales(entry)}
          delta={entry.change && describeChange(entry.change.room_revenue)}
          onPress={() => onExplain('pace')}
        />
      ))}
    </ReportCard>
  );
}
