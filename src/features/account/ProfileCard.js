import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, Card, Icon } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { useMembership, useUser } from '../session/sessionHooks';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { name, email } = useUser();
  const { role } = useMembership();

  return (
    <Card className="flex-row items-center gap-3" onPress={() => navigation.navigate(ROUTES.profile)}>
      <Avatar name={name || email} />
      <View className="flex-1">
        <AppText variant="cardTitle" numberOfLines={2}>
          {name || t('profile.addName')}
        </AppText>
        <AppText variant="secondary" tone="mutedText" numberOfLines={2}>
          {joinDetails([email, t(`common:role.${role}`)])}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="mutedText" />
    </Card>
  );
}
