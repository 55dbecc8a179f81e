import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, ButtonRow, Card } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { useIsOwner } from '../session/sessionHooks';

export function NoBookingsCard() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const isOwner = useIsOwner();

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <AppText role="heading" variant="cardTitle">
          {t('noBookings.title')}
        </AppText>
        <AppText variant="secondary" tone="mutedText">
          {t(isOwner ? 'noBookings.ownerMessage' : 'noBookings.message')}
        </AppText>
      </View>
      <ButtonRow>
        {isOwner ? (
          <Button
            variant="secondary"
            label={t('noBookings.import')}
            onPress={() => navigation.navigate(ROUTES.import)}
          />
        ) : null}
        <Button
          label={t('noBookings.add')}
          onPress={() => navigation.navigate(ROUTES.bookingEditor)}
          className="grow"
        />
      </ButtonRow>
    </Card>
  );
}
