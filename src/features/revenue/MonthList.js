import { useTranslation } from 'react-i18next';

import { BreakdownRow, Card } from '../../components';
import { formatMonth } from '../../utils/dateFormats';
import { useMoneyFormatter } from '../session/sessionHooks';
import { describeRates } from './salesDescriptions';

export function MonthList({ report: { months, total }, year, onOpenMonth }) {
  const { t } = useTranslation('revenue');
  const formatAmount = useMoneyFormatter();

  return (
    <Card padding="none" className="overflow-hidden">
      {months.map((entry) => (
        <BreakdownRow
          key={entry.month}
          showChevron
          title={formatMonth(entry.month, 'name')}
          value={formatAmount(entry.room_revenue)}
          caption={describeRates(entry, formatAmount)}
          onPress={() => onOpenMonth(entry.month)}
          className="py-2.5 border-b border-border pl-4 pr-3"
        />
      ))}
      <BreakdownRow
        title={t('yearTotal', { year })}
        value={formatAmount(total.room_revenue)}
        caption={describeRates(total, formatAmount)}
        className="py-2.5 bg-pageBackground pl-4 pr-[38px]"
      />
    </Card>
  );
}
