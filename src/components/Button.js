import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '../styles/colors';
import { AppText } from './AppText';
import { Icon } from './Icon';

const APPEARANCES = {
  primary: { classes: 'border-action bg-action active:opacity-80', tone: 'surface' },
  secondary: { classes: 'border-border bg-surface active:bg-mutedBackground', tone: 'text' },
  danger: { classes: 'border-danger bg-danger active:opacity-80', tone: 'surface' },
  dangerOutline: { classes: 'border-border bg-surface active:bg-errorTint', tone: 'danger' },
  disabled: { classes: 'border-mutedBackground bg-mutedBackground active:opacity-100', tone: 'mutedText' },
};

function ButtonNote({ children }) {
  return (
    <AppText variant="caption" tone="mutedText" align="center" className="mb-2">
      {children}
    </AppText>
  );
}

/** A `disabledReason` disables the button and is shown above it. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  compact = false,
  accessibilityLabel = label,
  className = '',
}) {
  const isDisabled = disabled || Boolean(disabledReason);
  const { classes, tone } = APPEARANCES[isDisabled ? 'disabled' : variant];
  const sizeClasses = compact ? 'min-h-11 px-3' : 'min-h-[50px] px-4';

  return (
    <View className={`max-w-full ${className}`}>
      {disabledReason ? <ButtonNote>{disabledReason}</ButtonNote> : null}
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={loading}
        disabled={isDisabled || loading}
        onPress={onPress}
        className={`flex-row items-center justify-center gap-1.5 rounded-control border py-2 ${sizeClasses} ${classes}`}
      >
        {loading ? <ActivityIndicator size="small" color={colors[tone]} aria-hidden /> : null}
        {icon && !loading ? <Icon name={icon} size={18} tone={tone} /> : null}
        <AppText variant="rowTitle" tone={tone} align="center" className="shrink">
          {label}
        </AppText>
      </Pressable>
    </View>
  );
}

/** Buttons side by side, wrapping when they do not fit. `note` says why one is disabled. */
export function ButtonRow({ note, className = '', children }) {
  return (
    <View className={className}>
      {note ? <ButtonNote>{note}</ButtonNote> : null}
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
