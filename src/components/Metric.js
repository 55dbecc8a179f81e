import { Pressable, View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { textVariants } from '../styles/typography';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const DELTA_ICONS = { up: 'caret-up', down: 'caret-down', flat: 'remove' };
const LARGE_VARIANTS = ['amount', 'bandTitle', 'heading', 'cardTitle', 'body'];
// A value longer than each length of its screen width takes the next smaller variant. A regular metric has
// half of a card's width, a large one about two thirds, and a full one all of it.
const SIZES = {
  regular: {
    variants: ['screenTitle', 'cardTitle', 'body', 'caption', 'micro'],
    wideLengths: [11, 14, 17, 20],
    narrowLengths: [9, 11, 13, 15],
  },
  large: { variants: LARGE_VARIANTS, wideLengths: [12, 15, 20, 23], narrowLengths: [10, 13, 17, 20] },
  full: { variants: LARGE_VARIANTS, wideLengths: [18, 23], narrowLengths: [14, 19, 23] },
};

export function MetricDelta({ text, accessibilityLabel, direction, isFavorable = direction === 'up' }) {
  const changeTone = isFavorable ? 'positive' : 'danger';
  const tone = direction === 'flat' ? 'mutedText' : changeTone;
  return (
    <View className="flex-row items-start gap-1">
      <View className="h-4 justify-center">
        <Icon name={DELTA_ICONS[direction]} size={13} tone={tone} />
      </View>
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
  const { variants, wideLengths, narrowLengths } = SIZES[size];
  const thresholds = useIsNarrowScreen() ? narrowLengths : wideLengths;
  // A smaller variant keeps the largest one's line height, so that neighbouring metrics stay aligned.
  const { lineHeight } = textVariants[variants[0]];
  const variantIndex = thresholds.filter((length) => String(value).length > length).length;
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        {icon ? <Icon name={icon} size={16} tone="brand" /> : null}
        <AppText variant="secondary" tone="mutedText" numberOfLines={2} className="shrink">
          {label}
        </AppText>
        {trailingIcon ? <Icon name={trailingIcon} size={14} tone="mutedText" /> : null}
      </View>
      <View className="justify-center" style={{ minHeight: lineHeight }}>
        <AppText
          variant={variants[variantIndex]}
          weight="bold"
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
      </View>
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
