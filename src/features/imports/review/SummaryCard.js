import { useTranslation } from 'react-i18next';

import { AppText, Card, Divider, IconText, LabeledValue } from '../../../components';
import { formatDateRange } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/numbers';
import { useMoneyFormatter, useToday } from '../../session/sessionHooks';

function Totals({ summary }) {
  const { t } = useTranslation('imports');
  const formatAmount = useMoneyFormatter();
  const today = useToday();
  const renderUncounted = (status) =>
    summary[`${status}_count`] > 0 ? (
      <LabeledValue label={t(`review.${status}`)} value={formatNumber(summary[`${status}_count`])} />
    ) : null;
  return (
    <>
      <Divider className="my-3" />
      <LabeledValue
        label={t('review.stays')}
        value={formatDateRange(summary.first_check_in, summary.last_check_out, today)}
      />
      <LabeledValue label={t('review.nights')} value={formatNumber(summary.nights_sold)} />
      <LabeledValue label={t('review.revenue')} value={formatAmount(summary.room_revenue)} />
      {renderUncounted('pending')}
      {renderUncounted('cancelled')}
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
      {count > 0 ? <Totals summary={report.summary} /> : null}
    </Card>
  );
}
