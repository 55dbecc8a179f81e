const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * Builds an endpoint's request for a document from `files.pickDocument()`.
 * `onProgress` receives the fraction sent, from 0 to 1.
 */
export function createUploadRequest({ url, document, fields, onProgress }) {
  const formData = new FormData();
  formData.append('file', document.formPart);
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  return {
    url,
    method: 'POST',
    data: formData,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
}
