import { Pressable, View } from 'react-native';

import { AppText, Icon } from '../../../components';

export function ChoiceList({ options, value, onChange }) {
  return (
    <View role="radiogroup" className="gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorClasses = isSelected ? 'border-brand bg-brandTint' : 'border-border bg-surface';
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-14 flex-row items-center gap-3 rounded-row border p-3 active:opacity-80 ${colorClasses}`}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              tone={isSelected ? 'action' : 'mutedText'}
            />
            <View className="flex-1">
              <AppText variant="rowTitle">{option.label}</AppText>
              {option.description ? (
                <AppText variant="secondary" tone="secondaryText">
                  {option.description}
                </AppText>
              ) : null}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
