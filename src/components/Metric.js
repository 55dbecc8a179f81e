import { Pressable, View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const DELTA_ICONS = { up: 'caret-up', down: 'caret-down', flat: 'remove' };
const VALUE_VARIANTS = {
  large: ['amount', 'bandTitle', 'heading', 'cardTitle', 'body'],
  regular: ['screenTitle', 'cardTitle', 'body', 'caption', 'micro'],
};
// A value longer than each of these lengths takes the next smaller variant.
const VALUE_LENGTH_THRESHOLDS = { regular: [11, 14, 17, 20], narrow: [8, 11, 13, 15] };

export function MetricDelta({ text, accessibilityLabel, direction, isFavorable = direction === 'up' }) {
  const changeTone = isFavorable ? 'positive' : 'danger';
  const tone = direction === 'flat' ? 'mutedText' : changeTone;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={DELTA_ICONS[direction]} size={13} tone={tone} />
      <AppText
        aria-label={accessibilityLabel}
        variant="caption"
        weight="semibold"
        tone={tone}
        className="shrink"
      >
        {text}
      </AppText>
    </View>
  );
}

function MetricContent({ label, value, caption, icon, trailingIcon, delta, size = 'regular' }) {
  const thresholds = VALUE_LENGTH_THRESHOLDS[useIsNarrowScreen() ? 'narrow' : 'regular'];
  const variantIndex = thresholds.filter((length) => String(value).length > length).length;
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        {icon ? <Icon name={icon} size={16} tone="brand" /> : null}
        <AppText variant="secondary" tone="mutedText" className="shrink">
          {label}
        </AppText>
        {trailingIcon ? <Icon name={trailingIcon} size={14} tone="mutedText" /> : null}
      </View>
      <AppText
        variant={VALUE_VARIANTS[size][variantIndex]}
        weight="bold"
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" tone="mutedText">
          {caption}
        </AppText>
      ) : null}
      {delta ? <MetricDelta {...delta} /> : null}
    </View>
  );
}

export function Metric({ onPress, className = '', ...contentProps }) {
  const content = <MetricContent {...contentProps} />;
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`active:opacity-60 ${className}`}>
      {content}
    </Pressable>
  );
}

export function MetricCard({ onPress, className = '', ...contentProps }) {
  return (
    <Card padding="compact" onPress={onPress} className={`flex-1 ${className}`}>
      <MetricContent {...contentProps} />
    </Card>
  );
}
