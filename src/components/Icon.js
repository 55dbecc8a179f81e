import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors } from '../styles/colors';
import { getToneColors } from '../styles/tones';
import { AppText } from './AppText';

/** A decorative icon, hidden from screen readers. `tone` is a key of `colors`. */
export function Icon({ name, size = 20, tone = 'text' }) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}

export function IconDisc({ name, size = 38, tone = 'brand', className = '' }) {
  const { foreground, background } = getToneColors(tone);
  return (
    <View
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size, backgroundColor: background }}
    >
      <Ionicons name={name} size={Math.round(size / 2)} color={foreground} aria-hidden />
    </View>
  );
}

export function IconText({ icon, tone = 'mutedText', className = '', children }) {
  return (
    <View className={`shrink flex-row items-center gap-1.5 ${className}`}>
      <Icon name={icon} size={15} tone={tone} />
      <AppText variant="secondary" tone={tone} className="shrink">
        {children}
      </AppText>
    </View>
  );
}
