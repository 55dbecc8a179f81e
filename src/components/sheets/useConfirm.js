import { useCallback, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * `confirm(dialogProps)` resolves to the user's answer once the dialog has closed. Render
 * `confirmDialog` in the screen or sheet that asks, since iOS presents a modal from its parent.
 */
export function useConfirm() {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    (dialogProps) => new Promise((resolve) => setRequest({ dialogProps, resolve, answer: null })),
    [],
  );

  const confirmDialog = request && (
    <ConfirmDialog
      {...request.dialogProps}
      visible={request.answer === null}
      onConfirm={() => setRequest({ ...request, answer: true })}
      onCancel={() => setRequest({ ...request, answer: false })}
      onDismissed={() => request.resolve(request.answer === true)}
    />
  );

  return { confirm, confirmDialog };
}
