import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, BottomSheet, Button, FormAmountField, Icon } from '../../../components';
import { parseAmount } from '../../../utils/amounts';
import { useWriteDisabledReason } from '../../connectivity/connectivityHooks';
import { useFormDraft } from '../../drafts/draftHooks';
import { useMoneyFormatter, useOrganisation } from '../../session/sessionHooks';
import { ConflictNotice } from '../ConflictNotice';

const TYPED_TOTAL = 'typed';

function TotalOption({ label, description, amount, selected, onPress }) {
  const formatAmount = useMoneyFormatter();
  const colorClasses = selected ? 'border-action bg-brandTint' : 'border-border bg-surface';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-2.5 rounded-row border px-3 py-2 active:opacity-70 ${colorClasses}`}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        tone={selected ? 'action' : 'mutedText'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText variant="rowTitle">{label}</AppText>
          {description ? (
            <AppText variant="caption" tone="secondaryText">
              {description}
            </AppText>
          ) : null}
        </View>
        {amount ? (
          <AppText variant="cardTitle" tabular>
            {formatAmount(amount)}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

/**
 * Asks for a stay's total: one of `options` ({value, label, description, amount}) or a typed amount.
 * `form` holds `total_option` and `typed_total`. The sheet closes once `onSubmit(amount)` resolves.
 */
export function TotalSheet({ form, options, submitLabel, onSubmit, onClose, children, ...sheetProps }) {
  const { t } = useTranslation('bookings');
  const organisation = useOrganisation();
  const offlineReason = useWriteDisabledReason();
  const [error, setError] = useState(null);
  const { field } = useController({ control: form.control, name: 'total_option' });
  useFormDraft(form, 'total');

  async function submitTotal({ total_option: selectedValue, typed_total: typedTotal }) {
    const option = options.find(({ value }) => value === selectedValue);
    setError(null);
    await onSubmit(option?.amount ?? parseAmount(typedTotal, organisation.currency_precision)).then(
      onClose,
      setError,
    );
  }

  const footer = (
    <>
      <ConflictNotice error={error} onBeforeView={onClose} />
      <Button
        label={submitLabel}
        loading={form.formState.isSubmitting}
        disabledReason={offlineReason}
        onPress={form.handleSubmit(submitTotal)}
      />
    </>
  );

  return (
    <BottomSheet visible onClose={onClose} footer={footer} {...sheetProps}>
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
    </BottomSheet>
  );
}
