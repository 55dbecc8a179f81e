import { Pressable } from 'react-native';

import { AppText } from './AppText';

export function TextLink({
  label,
  onPress,
  tone = 'action',
  disabled = false,
  accessibilityLabel,
  className = '',
}) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center active:opacity-60 ${className}`}
    >
      <AppText weight="semibold" tone={disabled ? 'disabledText' : tone}>
        {label}
      </AppText>
    </Pressable>
  );
}
