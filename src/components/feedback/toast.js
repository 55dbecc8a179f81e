import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextLink } from '../TextLink';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and a one-button footer.
const BOTTOM_OFFSET = 84;

const ICONS = {
  success: { name: 'checkmark-circle', tone: 'toastSuccess' },
  error: { name: 'alert-circle', tone: 'toastError' },
  info: { name: 'information-circle', tone: 'surface' },
};

let visibleToast = null;

function renderToast({ type, isVisible, text1: message, props: { actionLabel, onAction }, hide }) {
  if (!isVisible) return null;

  function runAction() {
    hide();
    onAction();
  }

  return (
    <View className="mx-4 min-h-12 flex-row items-center gap-2.5 self-stretch rounded-row bg-text px-3.5">
      <Icon {...ICONS[type]} />
      <AppText role="status" tone="surface" numberOfLines={3} className="flex-1 py-3">
        {message}
      </AppText>
      {actionLabel ? <TextLink label={actionLabel} tone="toastAction" onPress={runAction} /> : null}
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

export function displayToast({ message, type = 'success', actionLabel, onAction }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: { actionLabel, onAction },
    visibilityTime: actionLabel ? DURATION_WITH_ACTION_MS : DURATION_MS,
    onShow: (toast) => {
      visibleToast = toast;
    },
    onHide: () => {
      visibleToast = null;
    },
  });
}

function moveToastToNextHost() {
  const toast = visibleToast;
  visibleToast = null;
  if (toast) Toast.show(toast);
}

/**
 * Renders toasts. A modal covers the root host, so each modal has its own, and the library uses the
 * one mounted last. A toast whose host unmounts moves to the host below.
 */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => moveToastToNextHost, []);
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />;
}
