import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function SheetRow({
  label,
  description,
  icon,
  iconTone,
  tone = 'text',
  selected,
  choiceRole = 'radio',
  disabled = false,
  onPress,
}) {
  const isChoice = selected !== undefined;
  const labelTone = disabled ? 'mutedText' : tone;
  return (
    <Pressable
      role={isChoice ? choiceRole : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={`mx-2 min-h-[52px] flex-row items-center gap-3 rounded-row px-2 py-2 active:bg-mutedBackground ${selected ? 'bg-brandTint' : ''}`}
    >
      {icon ? <Icon name={icon} tone={iconTone ?? labelTone} /> : null}
      <View className="flex-1">
        <AppText variant="control" weight={selected ? 'semibold' : 'regular'} tone={labelTone}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" tone={selected ? 'secondaryText' : 'mutedText'}>
            {description}
          </AppText>
        ) : null}
      </View>
      {selected ? <Icon name="checkmark" tone="action" /> : null}
    </Pressable>
  );
}
