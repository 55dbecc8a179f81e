import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { displayToast } from '../../components';
import { useWriteError } from '../../hooks/useWriteError';
import { countNights } from '../../utils/dates';
import { playSuccessHaptic } from '../../utils/haptics';
import { useFormDraft } from '../drafts/draftHooks';
import { useAddBlocksMutation, useEditBlockMutation, useRemoveBlockMutation } from './blocksApi';

/**
 * An empty `unitIds` is the whole property.
 *
 * @param {import('./blocksApi').Block} block
 */
function toFormValues({ start_date, end_date, unit_id, reason, note }) {
  return {
    range: { startDate: start_date, endDate: end_date },
    unitIds: unit_id ? [unit_id] : [],
    reason,
    note,
  };
}

function toRequestBody({ range, unitIds, reason, note }) {
  return {
    start_date: range.startDate,
    end_date: range.endDate,
    unit_ids: unitIds.length > 0 ? unitIds : null,
    reason,
    note,
  };
}

/** The form and the writes of one block. A new block already has its id, so that a retry saves once. */
export function useBlockForm({ block, isNew, onDone }) {
  const { t } = useTranslation('calendar');
  const form = useForm({ defaultValues: toFormValues(block) });
  const [addBlocks] = useAddBlocksMutation();
  const [editBlock] = useEditBlockMutation();
  const [removeBlock, { isLoading: isRemoving }] = useRemoveBlockMutation();
  const [error, setError] = useWriteError(form);
  useFormDraft(form, `block/${block.id}`);

  async function completeWrite(request, successMessage) {
    setError(null);
    const result = await request;
    if (result.error) {
      setError(result.error);
      return;
    }
    playSuccessHaptic();
    onDone();
    displayToast({ type: 'success', message: successMessage });
  }

  function saveValues(values) {
    const body = { id: block.id, ...toRequestBody(values) };
    if (!isNew) return completeWrite(editBlock(body), t('block.updated'));
    return completeWrite(
      addBlocks({ ...body, property_id: block.property_id }),
      t('block.created', { count: countNights(body.start_date, body.end_date) }),
    );
  }

  return {
    form,
    error,
    isRemoving,
    saveBlock: form.handleSubmit(saveValues),
    removeBlock: () => completeWrite(removeBlock(block.id), t('block.removed')),
  };
}
