import { useTranslation } from 'react-i18next';

import { BreakdownRow } from '../../components';
import { formatPercent } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { describeRates } from '../revenue/salesDescriptions';
import { useMoneyFormatter } from '../session/sessionHooks';
import { formatNightCount } from './metricFormats';
import { ReportCard } from './ReportCard';

export function PropertiesCard({ report: { properties }, onExplain }) {
  const { t } = useTranslation('performance');
  const formatAmount = useMoneyFormatter();
  // A ranking of one property would repeat the totals.
  if (properties.length < 2) return null;

  return (
    <ReportCard title={t('metrics.property.label')}>
      {properties.map((property) => (
        <BreakdownRow
          key={property.property_id}
          title={property.name}
          value={formatAmount(property.room_revenue)}
          ratio={property.revenue_share}
          caption={describeRates(property, formatAmount)}
          onPress={() => onExplain('property')}
        />
      ))}
    </ReportCard>
  );
}

export function ChannelsCard({ report: { channels }, onExplain }) {
  const { t } = useTranslation('performance');
  const formatAmount = useMoneyFormatter();
  const soldChannels = channels.filter((sales) => sales.nights_sold > 0);

  return (
    <ReportCard title={t('metrics.channel.label')} subtitle={soldChannels.length === 0 && t('noSales')}>
      {soldChannels.map((sales) => (
        <BreakdownRow
          key={sales.channel}
          title={t(`common:channel.${sales.channel}`)}
          value={formatAmount(sales.room_revenue)}
          ratio={sales.revenue_share}
          caption={joinDetails([
            t('revenueShare', { share: formatPercent(sales.revenue_share) }),
            formatNightCount(sales.nights_sold),
          ])}
          onPress={() => onExplain('channel')}
        />
      ))}
    </ReportCard>
  );
}

export function BlockedNightsCard({ report: { blocks }, onExplain }) {
  const { t } = useTranslation('performance');
  const usedReasons = blocks.reasons.filter((entry) => entry.nights_blocked > 0);

  return (
    <ReportCard
      title={t('metrics.blocked_nights.label')}
      subtitle={usedReasons.length === 0 && t('noBlocks')}
    >
      {usedReasons.map(({ reason, nights_blocked: nightCount }) => (
        <BreakdownRow
          key={reason}
          title={t(`common:blockReason.${reason}`)}
          value={formatNightCount(nightCount)}
          ratio={nightCount / blocks.nights_blocked}
          onPress={() => onExplain('blocked_nights')}
        />
      ))}
    </ReportCard>
  );
}
