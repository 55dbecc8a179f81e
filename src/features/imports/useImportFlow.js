import { useState } from 'react';

import { useServices } from '../../app/ServicesContext';
import { playSuccessHaptic } from '../../utils/haptics';
import { useDraftState } from '../drafts/draftHooks';
import { applyReport, createImportState, findOpenStep } from './importState';
import { useImportUpload } from './useImportUpload';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

const createFileError = (code) => ({ status: null, code: 'validation_error', fields: { file: code } });

/** Runs an import: dry runs until no question is open, and then the write. */
export function useImportFlow() {
  const { files } = useServices();
  const { progress, error, setError, uploadDocument, abortUpload } = useImportUpload();
  const [state, setState] = useDraftState('import', createImportState(null));
  const [reopenedStep, setReopenedStep] = useState(null);
  const [isImportStarted, setIsImportStarted] = useState(false);
  const step = reopenedStep ?? findOpenStep(state);

  function openStep(nextStep) {
    setError(null);
    setReopenedStep(nextStep);
  }

  /** Keeps `options` only once the server has accepted them. */
  async function previewImport(baseState, options, answeredStep) {
    const report = await uploadDocument(baseState.document, { ...options, dry_run: true });
    if (!report) return;
    setState(applyReport(baseState, { report, options, answeredStep }));
    setReopenedStep(null);
    setIsImportStarted(false);
  }

  function resetImport(document = null) {
    setState(createImportState(document));
    openStep(null);
  }

  async function pickDocument() {
    const document = await files.pickDocument().catch(() => setError(createFileError('not_opened')));
    if (!document) return;
    resetImport(document);
    if (document.size > MAX_FILE_BYTES) setError(createFileError('file_too_large'));
    else await previewImport(createImportState(document), {});
  }

  /** `answer` holds import options. `stateChanges` is what its step needs to show the answer again. */
  function submitAnswer(answer, stateChanges) {
    // Another sheet is another table, to which no earlier answer applies.
    if ('sheet_name' in answer) return previewImport(createImportState(state.document), answer, step);
    return previewImport({ ...state, ...stateChanges }, { ...state.options, ...answer }, step);
  }

  async function confirmImport() {
    setIsImportStarted(true);
    const result = await uploadDocument(state.document, state.options);
    if (!result) return;
    setState({ ...state, result });
    playSuccessHaptic();
  }

  return {
    ...state,
    step,
    progress,
    isUploading: progress !== null,
    isImportStarted,
    error,
    pickDocument,
    refreshPreview: () => previewImport(state, state.options),
    abortUpload,
    submitAnswer,
    openStep,
    confirmImport,
    resetImport,
  };
}
