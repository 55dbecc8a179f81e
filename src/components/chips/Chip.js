import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

const APPEARANCES = {
  solid: { classes: 'border-action bg-action', tone: 'surface' },
  tinted: { classes: 'border-action bg-brandTint', tone: 'action' },
  unselected: { classes: 'border-border bg-surface', tone: 'text' },
  disabled: { classes: 'border-mutedBackground bg-mutedBackground', tone: 'mutedText' },
};

/** A 36-point pill inside a 44-point touch target. */
export function Chip({
  label,
  selected = false,
  onPress,
  role = 'button',
  variant = 'tinted',
  disabled = false,
  compact = false,
  className = '',
}) {
  const restingAppearance = disabled ? 'disabled' : 'unselected';
  const { classes, tone } = APPEARANCES[selected ? variant : restingAppearance];
  const stateProps =
    role === 'radio' || role === 'checkbox' ? { 'aria-checked': selected } : { 'aria-selected': selected };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`min-w-11 max-w-full py-1 active:opacity-70 ${className}`}
      {...stateProps}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border ${compact ? 'px-1' : 'px-3.5'} ${classes}`}
      >
        {role === 'checkbox' ? <Icon name={selected ? 'checkmark' : 'add'} size={16} tone={tone} /> : null}
        <AppText variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
