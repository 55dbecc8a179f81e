import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SignInIllustration } from '../components';
import { DeleteAccountLink } from '../features/account/DeleteAccountLink';
import { EditorScreen } from '../features/editor/EditorScreen';
import { EditorSection } from '../features/editor/EditorSection';
import { OrganisationFields } from '../features/organisations/OrganisationFields';
import { useNewOrganisationEditor } from '../features/organisations/useNewOrganisationEditor';
import { useUser } from '../features/session/sessionHooks';
import { SignOutLink } from '../features/session/SignOutLink';

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const { email } = useUser();
  const editor = useNewOrganisationEditor();

  return (
    <EditorScreen
      editor={editor}
      title={t('title')}
      submitLabel={t('settings:organisation.create')}
      headerRight={<SignOutLink />}
      onBack={undefined}
    >
      <View className="flex-row items-center gap-3.5 rounded-card bg-brandTint p-3">
        <View className="h-20 w-[72px] overflow-hidden rounded-row">
          <SignInIllustration />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="cardTitle">
            {t('heading')}
          </AppText>
          <AppText variant="secondary" tone="secondaryText">
            {t('message')}
          </AppText>
        </View>
      </View>
      <OrganisationFields form={editor.form} />
      <EditorSection title={t('invited.title')} description={t('invited.message', { email })} />
      <DeleteAccountLink className="self-center" />
    </EditorScreen>
  );
}
