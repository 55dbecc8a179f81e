import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '../feedback/toast';

// iOS ignores a request to present a view controller while another is being dismissed. A timer
// covers that interval, because Modal's onDismiss is not called for a modal that unmounts.
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 450 : 0;

let dismissalEndTime = 0;

/** Runs `callback` once no modal is being dismissed, and returns the timer if it has to wait. */
function runAfterDismissal(callback) {
  const remainingMs = Math.min(dismissalEndTime - Date.now(), DISMISSAL_DURATION_MS);
  if (remainingMs > 0) return setTimeout(callback, remainingMs);
  callback();
  return undefined;
}

/**
 * The base of sheets and dialogs: a backdrop, Android back and toasts. `onDismissed` runs when
 * another modal or a system sheet can be presented.
 */
export function AppModal({ visible, label, onClose, onDismissed, children }) {
  const [isPresented, setIsPresented] = useState(false);
  const hasAppeared = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    if (!visible) return undefined;
    // A KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    const presentationTimer = runAfterDismissal(() => setIsPresented(true));
    return () => {
      clearTimeout(presentationTimer);
      setIsPresented(false);
      if (hasAppeared.current) dismissalEndTime = Date.now() + DISMISSAL_DURATION_MS;
      hasAppeared.current = false;
      runAfterDismissal(() => notifyDismissed());
    };
  }, [visible]);

  function recordAppearance() {
    hasAppeared.current = true;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible && isPresented}
      onShow={recordAppearance}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={{ flex: 1, pointerEvents: visible ? 'auto' : 'none' }}
        onAccessibilityEscape={onClose}
      >
        {/* The backdrop is not a Pressable, which would take the dialog's initial focus. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          className="absolute inset-0 bg-backdrop"
        />
        {children}
        {visible ? <ToastHost /> : null}
      </GestureHandlerRootView>
    </Modal>
  );
}
