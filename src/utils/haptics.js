import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Haptics are optional feedback: a device without them must not fail the action.
function ignoreError() {}

export function playSelectionHaptic() {
  selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}
