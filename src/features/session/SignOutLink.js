import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { TextLink } from '../../components';
import { signOut } from './sessionThunks';

/** The way out of a screen that precedes the tabs. */
export function SignOutLink() {
  const { t } = useTranslation('session');
  const dispatch = useDispatch();
  return <TextLink label={t('signOut')} onPress={() => dispatch(signOut())} />;
}
