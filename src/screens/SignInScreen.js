import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { AppText, Button, Notice, SignInIllustration } from '../components';
import { selectSessionStatus } from '../features/session/sessionSlice';
import { useSignIn } from '../features/session/useSignIn';

export function SignInScreen() {
  const { t } = useTranslation('session');
  const insets = useSafeAreaInsets();
  const hasExpired = useSelector(selectSessionStatus) === 'expired';
  const isNetworkConnected = useSelector((state) => state.connectivity.isNetworkConnected);
  const { startSignIn, isSigningIn, hasFailed } = useSignIn();

  return (
    <ScrollView className="bg-surface" contentContainerClassName="grow" bounces={false}>
      <View className="min-h-56 grow-[3]">
        <SignInIllustration />
      </View>
      <View className="grow gap-3 px-6 pt-8" style={{ paddingBottom: Math.max(insets.bottom, 24) }}>
        <AppText role="heading" variant="display">
          {t('signIn.title')}
        </AppText>
        <AppText variant="cardTitle" weight="regular" tone="secondaryText" className="mb-6 grow">
          {t('signIn.tagline')}
        </AppText>
        {hasFailed ? <Notice message={t('signIn.failed')} /> : null}
        {hasExpired && !hasFailed ? <Notice tone="pending" message={t('signIn.expired')} /> : null}
        <Button
          icon="mail-outline"
          label={t('signIn.action')}
          loading={isSigningIn}
          disabledReason={isNetworkConnected ? undefined : t('signIn.offline')}
          onPress={startSignIn}
        />
        <AppText variant="caption" tone="mutedText" align="center">
          {t('signIn.note')}
        </AppText>
      </View>
    </ScrollView>
  );
}
