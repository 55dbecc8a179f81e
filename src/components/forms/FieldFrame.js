import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';

/** Returns the classes of the bordered box that all fields share. */
export function getFieldBoxClasses({ isInvalid = false, isFocused = false, isDisabled = false } = {}) {
  const restingBorder = isFocused ? 'border-text' : 'border-inputBorder';
  const background = isDisabled ? 'bg-mutedBackground' : 'bg-surface';
  return `min-h-[46px] flex-row items-center rounded-control border ${background} ${isInvalid ? 'border-dangerBorder' : restingBorder}`;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, className = '', children }) {
  useAnnouncement(error);

  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="secondary" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="mutedText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
