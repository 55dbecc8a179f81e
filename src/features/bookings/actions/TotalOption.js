import { Pressable, View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { useMoneyFormatter } from '../../session/sessionHooks';

export function TotalOption({ label, description, amount, selected, onPress }) {
  const formatAmount = useMoneyFormatter();
  const colorClasses = selected ? 'border-action bg-brandTint' : 'border-border bg-surface';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-2.5 rounded-row border px-3 py-2 active:opacity-70 ${colorClasses}`}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        tone={selected ? 'action' : 'mutedText'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText variant="rowTitle">{label}</AppText>
          {description ? (
            <AppText variant="caption" tone="secondaryText">
              {description}
            </AppText>
          ) : null}
        </View>
        {amount ? (
          <AppText variant="cardTitle" tabular>
            {formatAmount(amount)}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}
