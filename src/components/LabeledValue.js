import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

export function LabeledValue({ label, value, onPress, className = '' }) {
  const classes = `flex-row justify-between gap-4 py-1 ${className}`;
  const content = (
    <>
      <AppText tone="mutedText" className="max-w-[60%]">
        {label}
      </AppText>
      <AppText weight="semibold" tone={onPress ? 'action' : 'text'} align="right" className="flex-1">
        {value}
      </AppText>
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} min-h-11 items-center active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
