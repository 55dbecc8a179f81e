import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function Banner({ message, icon = 'cloud-offline-outline', className = '' }) {
  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2 bg-pendingTint px-4 py-2.5 ${className}`}
    >
      <Icon name={icon} size={18} tone="pending" />
      <AppText variant="label" tone="pending" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
