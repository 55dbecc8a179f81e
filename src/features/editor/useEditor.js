import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { setFormErrors } from '../../api/errorMessages';
import { displayToast } from '../../components';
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
 * @param {(result: unknown) => string} [options.getSavedMessage] Describes the result of `onSave`. With it, a
 *   save closes the screen and shows that toast. Without it, `onSave` must replace the screen.
 */
export function useEditor({ defaultValues, values, onSave, getSavedMessage }) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues, values, resetOptions: { keepDirtyValues: true } });
  const { dirtyFields, errors, isDirty } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardConfirmation(isDirty);
  const { runAction, isRunning, error } = useAsyncAction();
  useFormDraft(form);

  /** Leaves without the discard prompt, by default to the previous screen. */
  function closeEditor(routeName) {
    allowLeaving();
    if (routeName) navigation.popTo(routeName);
    else navigation.goBack();
  }

  async function saveValues(formValues) {
    const changes = Object.fromEntries(Object.keys(dirtyFields).map((name) => [name, formValues[name]]));
    try {
      const result = await onSave(formValues, changes);
      if (!getSavedMessage) return;
      closeEditor();
      displayToast({ message: getSavedMessage(result) });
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
    closeEditor,
  };
}
