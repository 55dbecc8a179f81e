import { View } from 'react-native';

import { clampNumber } from '../utils/numbers';

export function ProgressBar({ ratio, label, className = '' }) {
  const percent = clampNumber(ratio ?? 0, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={`h-2 overflow-hidden rounded-full bg-mutedBackground ${className}`}
    >
      <View className="h-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
