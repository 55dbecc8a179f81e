import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { AppModal } from './AppModal';

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    pointerEvents: 'box-none',
  },
});

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
  onDismissed,
}) {
  const { t } = useTranslation();
  return (
    <AppModal visible={visible} label={title} onClose={onCancel} onDismissed={onDismissed}>
      <View style={styles.container}>
        <View className="max-h-full w-full max-w-sm gap-2 rounded-sheet bg-surface p-5">
          <ScrollView className="mb-3 grow-0" contentContainerClassName="gap-1.5">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText tone="secondaryText">{message}</AppText> : null}
          </ScrollView>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onCancel} />
        </View>
      </View>
    </AppModal>
  );
}
