import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

export function IconButton({ icon, label, onPress, disabled = false, variant = 'muted', className = '' }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${className}`}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${variant === 'muted' ? 'bg-mutedBackground' : ''}`}
      >
        <Icon name={icon} tone={disabled ? 'disabledText' : 'text'} />
      </View>
    </Pressable>
  );
}
