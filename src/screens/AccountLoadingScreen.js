import { useTranslation } from 'react-i18next';

import { SkeletonList, StackScreen } from '../components';
import { QueryView } from '../features/connectivity/QueryView';
import { useGetMeQuery } from '../features/session/sessionApi';
import { SignOutLink } from '../features/session/SignOutLink';

/** Shown between sign-in and the first response of GET /me, which replaces it. */
export function AccountLoadingScreen() {
  const { t } = useTranslation('session');
  const skeleton = <SkeletonList rowCount={3} className="p-4" />;
  return (
    <StackScreen title={t('signIn.title')} headerRight={<SignOutLink />}>
      <QueryView query={useGetMeQuery()} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </StackScreen>
  );
}
