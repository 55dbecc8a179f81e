import { Pressable } from 'react-native';

import { shadows } from '../styles/shadows';
import { Icon } from './Icon';

export function FloatingButton({ label, icon = 'add', onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={shadows.floating}
      className="absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-full bg-action active:bg-actionPressed"
    >
      <Icon name={icon} size={28} tone="surface" />
    </Pressable>
  );
}
