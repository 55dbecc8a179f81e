import { useTranslation } from 'react-i18next';

import { AppText, ScreenScrollView, StackScreen } from '../components';
import { OrganisationList } from '../features/session/OrganisationList';
import { useUser } from '../features/session/sessionHooks';
import { SignOutLink } from '../features/session/SignOutLink';

export function OrganisationPickerScreen() {
  const { t } = useTranslation('session');
  const { email } = useUser();
  return (
    <StackScreen title={t('picker.title')} headerRight={<SignOutLink />}>
      <ScreenScrollView>
        <AppText tone="mutedText">{t('picker.message', { email })}</AppText>
        <OrganisationList />
      </ScreenScrollView>
    </StackScreen>
  );
}
