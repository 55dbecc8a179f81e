import { useForm } from 'react-hook-form';

import { setFormErrors } from '../../api/errorMessages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormDraft } from '../drafts/draftHooks';

/**
 * The state of an `EditorScreen`: a form with a draft, a discard prompt and one save at a time.
 *
 * @param {object} options
 * @param {object} [options.defaultValues] The initial values of a new record.
 * @param {object} [options.values] A saved record's values. Fields that the user has not edited follow them.
 * @param {(values: object, changes: object) => Promise} options.onSave Rejects with an `ApiError`. `changes`
 *   holds only the edited fields, so that saving does not revert another member's edit.
 * @param {(result: unknown) => void} [options.onSaved] Receives the result of `onSave`, and can navigate away.
 */
export function useEditor({ defaultValues, values, onSave, onSaved }) {
  const form = useForm({ defaultValues, values, resetOptions: { keepDirtyValues: true } });
  const { dirtyFields, errors, isDirty } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardConfirmation(isDirty);
  const { runAction, isRunning, error } = useAsyncAction();
  useFormDraft(form);

  async function saveValues(formValues) {
    const changes = Object.fromEntries(Object.keys(dirtyFields).map((name) => [name, formValues[name]]));
    try {
      const result = await onSave(formValues, changes);
      allowLeaving();
      onSaved?.(result);
    } catch (saveError) {
      if (!saveError.fields) throw saveError;
      setFormErrors(form, saveError);
    }
  }

  return {
    form,
    submitForm: () => runAction(form.handleSubmit(saveValues)),
    isSaving: isRunning,
    error,
    validationMessage: errors.root?.server?.message,
    discardDialog,
    allowLeaving,
  };
}
