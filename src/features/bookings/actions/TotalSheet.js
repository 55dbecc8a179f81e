import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, BottomSheet, Button, FormAmountField, useConfirm } from '../../../components';
import { getDiscardDialogProps } from '../../../hooks/useDiscardConfirmation';
import { useWriteError } from '../../../hooks/useWriteError';
import { parseAmount } from '../../../utils/amounts';
import { useWriteDisabledReason } from '../../connectivity/connectivityHooks';
import { useFormDraft } from '../../drafts/draftHooks';
import { useOrganisation } from '../../session/sessionHooks';
import { ConflictNotice } from '../ConflictNotice';
import { TotalOption } from './TotalOption';
import { DOUBLE_TAP_INTERVAL_MS } from './usePendingActions';

const TYPED_TOTAL = 'typed';

/** False until the second half of a double tap that mounted the component has passed. */
function useAcceptsTaps() {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return acceptsTaps;
}

/**
 * Asks for a stay's total: one of `options` ({value, label, description, amount}) or a typed amount.
 * `form` holds `total_option` and `typed_total`. `onSaved` runs once `onSubmit(amount)` resolves.
 * `conflictAction` ({label, onPress(amount)}) replaces the submit button after a conflict.
 */
export function TotalSheet({
  form,
  options,
  submitLabel,
  conflictAction,
  onSubmit,
  onSaved,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation('bookings');
  const organisation = useOrganisation();
  const offlineReason = useWriteDisabledReason();
  const acceptsTaps = useAcceptsTaps();
  const { confirm, confirmDialog } = useConfirm();
  const { isSubmitting } = form.formState;
  const [error, setError] = useWriteError(form);
  const { field } = useController({ control: form.control, name: 'total_option' });
  useFormDraft(form, 'total');

  function getAmount({ total_option: selectedValue, typed_total: typedTotal }) {
    const option = options.find(({ value }) => value === selectedValue);
    return option?.amount ?? parseAmount(typedTotal, organisation.currency_precision);
  }

  async function submitTotal(values) {
    setError(null);
    await onSubmit(getAmount(values)).then(onSaved, setError);
  }

  async function confirmClose() {
    if (isSubmitting) return;
    if (!form.getValues('typed_total') || (await confirm(getDiscardDialogProps(t)))) onClose();
  }

  const footer = (
    <View className="gap-2" style={{ pointerEvents: acceptsTaps ? 'auto' : 'none' }}>
      <ConflictNotice error={error} onBeforeView={onClose} />
      {error?.conflict && conflictAction ? (
        <Button
          label={conflictAction.label}
          disabledReason={offlineReason}
          onPress={form.handleSubmit((values) => conflictAction.onPress(getAmount(values)))}
        />
      ) : (
        <Button
          label={submitLabel}
          loading={isSubmitting}
          disabledReason={offlineReason}
          onPress={form.handleSubmit(submitTotal)}
        />
      )}
    </View>
  );

  return (
    <BottomSheet visible onClose={confirmClose} footer={footer} {...sheetProps}>
      {children}
      <View role="radiogroup" aria-label={t('total.label')} className="gap-2">
        <AppText variant="label">{t('total.label')}</AppText>
        {[...options, { value: TYPED_TOTAL, label: t('total.typed') }].map(({ value, ...option }) => (
          <TotalOption
            key={value}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
            {...option}
          />
        ))}
      </View>
      {field.value === TYPED_TOTAL ? (
        <FormAmountField
          autoFocus
          form={form}
          name="typed_total"
          label={t('total.amount')}
          organisation={organisation}
          rules={{ required: t('total.required') }}
        />
      ) : null}
      {confirmDialog}
    </BottomSheet>
  );
}
