import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';

export const DEFAULT_PERIOD = 'this_month';
const PERIODS = [DEFAULT_PERIOD, 'last_30_days', 'this_year'];

export function PeriodControl({ period, onChange }) {
  const { t } = useTranslation();
  const options = PERIODS.map((value) => ({ value, label: t(`period.${value}`) }));
  return <SegmentedControl options={options} value={period} onChange={onChange} />;
}
