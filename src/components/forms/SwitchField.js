import { Switch, View } from 'react-native';

import { colors } from '../../styles/colors';
import { AppText } from '../AppText';
import { FieldFrame } from './FieldFrame';

const TRACK_COLORS = { false: colors.inputBorder, true: colors.action };

export function AppSwitch({ label, value, onChange, disabled }) {
  return (
    <Switch
      // Switch ignores aria-label on phones.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={TRACK_COLORS}
      thumbColor={colors.surface}
      activeThumbColor={colors.surface}
    />
  );
}

export function SwitchField({
  label,
  description,
  value,
  onChange,
  disabled = false,
  error,
  hint,
  className,
}) {
  return (
    <FieldFrame error={error} hint={hint} className={className}>
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="rowTitle">{label}</AppText>
          {description ? (
            <AppText variant="secondary" tone="mutedText">
              {description}
            </AppText>
          ) : null}
        </View>
        <AppSwitch label={label} value={value} onChange={onChange} disabled={disabled} />
      </View>
    </FieldFrame>
  );
}
