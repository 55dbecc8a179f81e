import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  error,
  hint,
  invalid = false,
  className,
}) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View className={getFieldBoxClasses({ isInvalid: invalid || Boolean(error) })}>
        <IconButton
          icon="remove"
          variant="plain"
          label={t('stepper.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <AppText aria-live="polite" variant="cardTitle" tabular align="center" className="flex-1">
          {value}
        </AppText>
        <IconButton
          icon="add"
          variant="plain"
          label={t('stepper.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}
