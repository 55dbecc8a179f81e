import { View } from 'react-native';

import { AppText } from './AppText';
import { TextLink } from './TextLink';

const TEXT_PROPS = {
  title: { variant: 'cardTitle' },
  muted: { variant: 'label', tone: 'mutedText' },
};

export function SectionHeader({ title, actionLabel, onAction, variant = 'title', className = '' }) {
  return (
    <View className={`min-h-6 flex-row items-center justify-between gap-3 ${className}`}>
      <AppText role="heading" className="shrink" {...TEXT_PROPS[variant]}>
        {title}
      </AppText>
      {actionLabel ? <TextLink label={actionLabel} onPress={onAction} className="-my-2" /> : null}
    </View>
  );
}
