import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../../components';
import { ROUTES } from '../../navigation/routes';

export function DeleteAccountLink({ className }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <TextLink
      label={t('deletion.title')}
      tone="mutedText"
      onPress={() => navigation.navigate(ROUTES.deleteAccount)}
      className={className}
    />
  );
}
