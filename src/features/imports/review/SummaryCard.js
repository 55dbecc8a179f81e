import { useTranslation } from 'react-i18next';

import { AppText, Card, Divider, IconText, LabeledValue } from '../../../components';
import { formatDateRange } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/numbers';
import { useMoneyFormatter, useToday } from '../../session/sessionHooks';

function Totals({ report: { summary, new_property_count: newPropertyCount, new_unit_count: newUnitCount } }) {
  const { t } = useTranslation('imports');
  const formatAmount = useMoneyFormatter();
  const today = useToday();
  const renderCount = (key, count) =>
    count > 0 ? <LabeledValue label={t(key)} value={formatNumber(count)} /> : null;
  return (
    <>
      <Divider className="my-3" />
      <LabeledValue
        label={t('review.stays')}
        value={formatDateRange(summary.first_check_in, summary.last_check_out, today)}
      />
      <LabeledValue label={t('review.nights')} value={formatNumber(summary.nights_sold)} />
      <LabeledValue label={t('review.revenue')} value={formatAmount(summary.room_revenue)} />
      {renderCount('review.pending', summary.pending_count)}
      {renderCount('review.cancelled', summary.cancelled_count)}
      {renderCount('review.newProperties', newPropertyCount)}
      {renderCount('review.newUnits', newUnitCount)}
    </>
  );
}

export function SummaryCard({ document, report }) {
  const { t } = useTranslation('imports');
  const count = report.imported_count;
  return (
    <Card>
      <IconText icon="document-text-outline">{document.name}</IconText>
      <AppText role="heading" variant="amount" className="mt-1.5">
        {count > 0 ? t('review.title', { count }) : t('review.emptyTitle')}
      </AppText>
      <AppText variant="secondary" tone="mutedText">
        {t(count > 0 ? 'review.subtitle' : 'review.emptySubtitle', { count: report.row_count })}
      </AppText>
      {count > 0 ? <Totals report={report} /> : null}
    </Card>
  );
}
