import { View } from 'react-native';

import { Button, useConfirm } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ConflictNotice } from '../bookings/ConflictNotice';
import { useIsOffline } from '../connectivity/connectivityHooks';

/**
 * A button that writes at once, or after the dialog `confirmation`, and explains a refusal above itself.
 * `onAction` rejects with an `ApiError`. Offline it is disabled, and its screen states the reason.
 */
export function WriteButton({
  confirmation,
  onAction,
  variant = 'secondary',
  className = '',
  ...buttonProps
}) {
  const { confirm, confirmDialog } = useConfirm();
  const { runAction, isRunning, error } = useAsyncAction();
  const isOffline = useIsOffline();

  async function handlePress() {
    if (!confirmation || (await confirm({ destructive: true, ...confirmation }))) runAction(onAction);
  }

  return (
    <View className={`gap-2 ${className}`}>
      <ConflictNotice error={error} />
      <Button
        variant={variant}
        loading={isRunning}
        disabled={isOffline}
        onPress={handlePress}
        {...buttonProps}
      />
      {confirmDialog}
    </View>
  );
}
