import { useTranslation } from 'react-i18next';

import { FormStepper } from '../../components';
import { MAX_GUEST_COUNT } from './unitPlan';

export function GuestCountField(fieldProps) {
  const { t } = useTranslation('properties');
  return <FormStepper label={t('unit.maxGuests')} min={1} max={MAX_GUEST_COUNT} {...fieldProps} />;
}
