import { useRef, useState } from 'react';

import { useUploadImportMutation } from './importsApi';

/** One upload at a time. `progress` is the fraction sent, and null while no upload runs. */
export function useImportUpload() {
  const [uploadImport] = useUploadImportMutation();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const requestRef = useRef(null);

  /** @returns {Promise<import('../../api/baseApi').Schemas['ImportReport'] | undefined>} Undefined after a failure or an abort. */
  async function uploadDocument(document, options) {
    setError(null);
    setProgress(0);
    // axios throttles progress events, so one can arrive after the request has ended.
    const onProgress = (fraction) => setProgress((current) => (current === null ? null : fraction));
    requestRef.current = uploadImport({ document, options, onProgress });
    const { data, error: uploadError } = await requestRef.current;
    setProgress(null);
    if (uploadError && uploadError.name !== 'AbortError') setError(uploadError);
    return data;
  }

  return { progress, error, setError, uploadDocument, abortUpload: () => requestRef.current.abort() };
}
