import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export function ScreenHeader({ title, onBack, onClose, headerRight, controls, onBand = false }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [regularVariant, narrowVariant] = onBand ? ['bandTitle', 'screenTitle'] : ['screenTitle', 'heading'];
  const titleVariant = useIsNarrowScreen() ? narrowVariant : regularVariant;
  const colorClasses = onBand ? 'bg-brand' : 'border-b border-border bg-surface';

  return (
    <View className={`px-4 pb-2.5 ${colorClasses}`} style={{ paddingTop: insets.top + 6 }}>
      {onBand ? null : <StatusBar style="dark" />}
      <View className="min-h-11 flex-row items-center gap-2">
        {onBack ? (
          <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} className="-ml-1" />
        ) : null}
        {onClose ? (
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} className="-ml-1" />
        ) : null}
        <AppText
          role="heading"
          variant={titleVariant}
          tone={onBand ? 'surface' : 'text'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {title}
        </AppText>
        {headerRight ? (
          <View className="max-w-[52%] flex-row items-center justify-end gap-1">{headerRight}</View>
        ) : null}
      </View>
      {controls ? <View className="mt-1 gap-1.5">{controls}</View> : null}
    </View>
  );
}
