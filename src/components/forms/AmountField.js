import { useTranslation } from 'react-i18next';

import { parseAmount } from '../../utils/amounts';
import { formatMoney, getCurrencySymbol } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { TextField } from './TextField';

/** `value` is the text as typed. The hint shows the amount that `parseAmount` reads from it. */
export function AmountField({ organisation, value, hint, ...fieldProps }) {
  const { t } = useTranslation();
  const amount = parseAmount(value, organisation.currency_precision);
  const reading =
    amount && t('amountField.readAs', { amount: formatMoney(amount, organisation, { showDecimals: true }) });

  return (
    <TextField
      inputMode={organisation.currency_precision > 0 ? 'decimal' : 'numeric'}
      prefix={getCurrencySymbol(organisation.currency)}
      maxLength={24}
      value={value}
      hint={joinDetails([reading, hint])}
      {...fieldProps}
    />
  );
}
