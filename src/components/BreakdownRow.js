import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { MetricDelta } from './Metric';
import { ProgressBar } from './ProgressBar';

/** A named figure in a card's list. `ratio` adds a bar for its share, and `delta` its change. */
export function BreakdownRow({
  title,
  value,
  caption,
  ratio,
  delta,
  showChevron = false,
  onPress,
  className = '',
}) {
  const classes = `min-h-11 flex-row items-center gap-2 py-1.5 ${className}`;
  const content = (
    <>
      <View className="flex-1 gap-1">
        <View className="flex-row items-start gap-3">
          <AppText weight="semibold" numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          <AppText weight="bold" tabular align="right" className="max-w-[65%]">
            {value}
          </AppText>
        </View>
        {ratio === undefined ? null : <ProgressBar ratio={ratio} label={title} />}
        {caption ? (
          <View className="flex-row items-start gap-3">
            <AppText variant="caption" tone="mutedText" className="flex-1">
              {caption}
            </AppText>
            {delta ? <MetricDelta {...delta} /> : null}
          </View>
        ) : null}
      </View>
      {showChevron ? <Icon name="chevron-forward" size={18} tone="mutedText" /> : null}
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${classes} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
