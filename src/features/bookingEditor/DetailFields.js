import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormChoiceChips, FormTextField } from '../../components';
import { parseAmount, prorateAmount } from '../../utils/amounts';
import { countNights } from '../../utils/dates';
import { useMoneyFormatter, useOrganisation } from '../session/sessionHooks';

const CHANNELS = ['direct', 'operator', 'other'];
const INITIAL_STATUSES = ['confirmed', 'pending'];
const MAX_EMAIL_LENGTH = 254;
const MAX_NOTES_LENGTH = 2000;

export function RevenueField({ form }) {
  const { t } = useTranslation('bookingEditor');
  const organisation = useOrganisation();
  const formatAmount = useMoneyFormatter();
  const precision = organisation.currency_precision;
  const [text, checkIn, checkOut] = useWatch({
    control: form.control,
    name: ['room_revenue', 'check_in', 'check_out'],
  });
  const amount = parseAmount(text, precision);
  const fromNightCount = countNights(checkIn, checkOut);
  const nightlyRate =
    amount && fromNightCount > 0
      ? prorateAmount(amount, { fromNightCount, toNightCount: 1, precision })
      : null;

  return (
    <FormAmountField
      form={form}
      name="room_revenue"
      label={t('fields.room_revenue')}
      organisation={organisation}
      rules={{ required: t('required.room_revenue') }}
      hint={nightlyRate && t('nightlyRate', { amount: formatAmount(nightlyRate) })}
      nextField="guest_email"
    />
  );
}

export function EmailField({ form }) {
  const { t } = useTranslation('bookingEditor');
  return (
    <FormTextField
      form={form}
      name="guest_email"
      label={t('optional', { label: t('fields.guest_email') })}
      maxLength={MAX_EMAIL_LENGTH}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      nextField="notes"
    />
  );
}

export function ChannelField({ form }) {
  const { t } = useTranslation('bookingEditor');
  const options = CHANNELS.map((value) => ({ value, label: t(`common:channel.${value}`) }));
  return <FormChoiceChips form={form} name="channel" label={t('fields.channel')} options={options} />;
}

export function StatusField({ form }) {
  const { t } = useTranslation('bookingEditor');
  const status = useWatch({ control: form.control, name: 'status' });
  const options = INITIAL_STATUSES.map((value) => ({ value, label: t(`common:bookingStatus.${value}`) }));
  return (
    <FormChoiceChips
      form={form}
      name="status"
      label={t('fields.status')}
      options={options}
      hint={status === 'pending' ? t('pendingHint') : undefined}
    />
  );
}

export function NotesField({ form }) {
  const { t } = useTranslation('bookingEditor');
  return (
    <FormTextField
      form={form}
      name="notes"
      label={t('optional', { label: t('fields.notes') })}
      maxLength={MAX_NOTES_LENGTH}
      multiline
    />
  );
}
