import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ProgressBar, StackScreen } from '../../components';
import { formatPercent } from '../../utils/numbers';
import { OfflineBanner } from '../connectivity/OfflineBanner';

export function ImportFrame(screenProps) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  return (
    <StackScreen title={t('title')} onClose={navigation.goBack} banner={<OfflineBanner />} {...screenProps} />
  );
}

/** `completeLabel` says what the server does once it has the whole file. */
export function UploadProgress({ progress, completeLabel }) {
  const { t } = useTranslation('imports');
  if (progress === null) return null;
  return (
    <View className="gap-1.5">
      <ProgressBar ratio={progress} label={t('upload.label')} />
      <AppText variant="caption" tone="mutedText" tabular>
        {progress < 1
          ? t('upload.sending', { percent: formatPercent(progress) })
          : (completeLabel ?? t('upload.reading'))}
      </AppText>
    </View>
  );
}
