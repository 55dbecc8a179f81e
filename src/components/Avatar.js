import { View } from 'react-native';

import { getInitials } from '../utils/text';
import { AppText } from './AppText';

export function Avatar({ name, size = 44, className = '' }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-brandTint ${className}`}
      style={{ width: size, height: size }}
    >
      <AppText weight="bold" tone="action" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
