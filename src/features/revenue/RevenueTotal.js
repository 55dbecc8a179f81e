import { useTranslation } from 'react-i18next';

import { Metric } from '../../components';
import { joinDetails } from '../../utils/text';
import { useScope } from '../scope/useScope';
import { useMoneyFormatter } from '../session/sessionHooks';

export function RevenueTotal({ amount, caption }) {
  const { t } = useTranslation('performance');
  const { scopeName } = useScope();
  const formatAmount = useMoneyFormatter();
  return (
    <Metric
      size="full"
      label={joinDetails([t('metrics.room_revenue.label'), scopeName])}
      value={formatAmount(amount)}
      caption={caption}
    />
  );
}
