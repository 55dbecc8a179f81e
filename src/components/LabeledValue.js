import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

/** A value that does not fit beside its label moves below it, so that an amount is never split. */
export function LabeledValue({ label, value, onPress, className = '' }) {
  const classes = `flex-row flex-wrap justify-between gap-x-4 py-1 ${className}`;
  const content = (
    <>
      <AppText tone="mutedText" className="max-w-full">
        {label}
      </AppText>
      <AppText weight="semibold" tone={onPress ? 'action' : 'text'} align="right" className="max-w-full grow">
        {value}
      </AppText>
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} min-h-11 content-center items-center active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
