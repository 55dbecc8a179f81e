import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ButtonRow, FormChoiceChips, FormTextField, useConfirm } from '../../components';
import { getDiscardDialogProps } from '../../hooks/useDiscardConfirmation';
import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { countNights } from '../../utils/dates';
import { preventWrapping } from '../../utils/text';
import { ConflictNotice } from '../bookings/ConflictNotice';
import { useWriteDisabledReason } from '../connectivity/connectivityHooks';
import { useToday } from '../session/sessionHooks';
import { BlockDatesField } from './BlockDatesField';
import { BLOCK_REASONS } from './blockReasons';
import { BlockUnitsField } from './BlockUnitsField';
import { useBlockForm } from './useBlockForm';

const MAX_NOTE_LENGTH = 2000;

export function BlockSheet({ visible, block, isNew, property, onViewBlock, onClose }) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const disabledReason = useWriteDisabledReason();
  const { confirm, confirmDialog } = useConfirm();
  const { form, error, isRemoving, saveBlock, removeBlock } = useBlockForm({ block, isNew, onDone: onClose });
  const { isDirty, isSubmitting } = form.formState;
  const { startDate, endDate } = useWatch({ control: form.control, name: 'range' });
  const units = property.units.filter(({ id, active }) => active || id === block.unit_id);

  async function confirmClose() {
    if (isSubmitting || isRemoving) return;
    if (!isDirty || (await confirm(getDiscardDialogProps(t)))) onClose();
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('block.removeTitle'),
      message: t('block.removeMessage', {
        name: block.unit_name ?? property.name,
        dates: preventWrapping(formatDateRange(block.start_date, block.end_date, today)),
      }),
      confirmLabel: t('block.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) await removeBlock();
  }

  const footer = (
    <>
      <ConflictNotice error={error} onViewBlock={onViewBlock} />
      <ButtonRow note={disabledReason}>
        {isNew ? null : (
          <Button
            variant="dangerOutline"
            label={t('common:actions.remove')}
            loading={isRemoving}
            disabled={Boolean(disabledReason) || isSubmitting}
            onPress={confirmRemoval}
          />
        )}
        <Button
          label={t(isNew ? 'blockDates' : 'block.save')}
          loading={isSubmitting}
          disabled={Boolean(disabledReason) || isRemoving}
          onPress={saveBlock}
          className="grow"
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      visible={visible}
      title={
        isNew ? t('block.createTitle', { count: countNights(startDate, endDate) }) : t('block.editTitle')
      }
      subtitle={t('block.summary', { date: formatDate(endDate, 'weekday', today) })}
      footer={footer}
      onClose={confirmClose}
    >
      <BlockDatesField form={form} />
      <FormChoiceChips
        form={form}
        name="reason"
        label={t('block.reason')}
        options={BLOCK_REASONS.map((value) => ({ value, label: t(`common:blockReason.${value}`) }))}
      />
      {units.length > 1 ? <BlockUnitsField form={form} units={units} /> : null}
      <FormTextField
        form={form}
        name="note"
        label={t('block.note')}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
      {confirmDialog}
    </BottomSheet>
  );
}
