import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, IconDisc } from './Icon';

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  value,
  trailing,
  onPress,
  selected = false,
  disabled = false,
  accessibilityLabel,
  className = '',
}) {
  const colorClasses = selected ? 'border-brand bg-brandTint' : 'border-border bg-surface';
  const classes = `min-h-14 flex-row items-center gap-3 rounded-row border px-3 py-2.5 ${colorClasses} ${className}`;
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={disabled ? 'neutral' : 'brand'} /> : leading}
      <View className="flex-1">
        <AppText variant="rowTitle" tone={disabled ? 'mutedText' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone={selected ? 'secondaryText' : 'mutedText'}
            numberOfLines={subtitleLineCount}
            className="mt-0.5"
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="rowTitle" weight="bold" tabular align="right" className="max-w-[60%]">
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      className={`${classes} active:bg-mutedBackground`}
    >
      {content}
      {disabled ? null : <Icon name="chevron-forward" size={18} tone="mutedText" />}
    </Pressable>
  );
}
