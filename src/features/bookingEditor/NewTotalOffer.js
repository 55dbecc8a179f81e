import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { formatAmountInput, parseAmount, prorateAmount } from '../../utils/amounts';
import { countNights } from '../../utils/dates';
import { useMoneyFormatter, useOrganisation } from '../session/sessionHooks';

/** When the stay's length changes after its total was set, offers the total at the same nightly rate. */
export function NewTotalOffer({ form }) {
  const { t } = useTranslation('bookingEditor');
  const { currency_precision: precision } = useOrganisation();
  const formatAmount = useMoneyFormatter();
  const [text, checkIn, checkOut] = useWatch({
    control: form.control,
    name: ['room_revenue', 'check_in', 'check_out'],
  });
  const nightCount = countNights(checkIn, checkOut);
  const [pricedStay, setPricedStay] = useState({ text, nightCount });
  if (pricedStay.text !== text) setPricedStay({ text, nightCount });

  const total = parseAmount(text, precision);
  const newTotal =
    total &&
    prorateAmount(total, { fromNightCount: pricedStay.nightCount, toNightCount: nightCount, precision });
  if (newTotal === total) return null;

  return (
    <Notice
      tone="pending"
      icon="pricetag-outline"
      message={t('newTotal.message', { total: formatAmount(total), newTotal: formatAmount(newTotal) })}
      actionLabel={t('newTotal.action')}
      onAction={() => form.setValue('room_revenue', formatAmountInput(newTotal), { shouldDirty: true })}
    />
  );
}
