import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, Metric, RingChart } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { ROUTES } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { selectIsLive } from '../connectivity/connectivitySlice';
import { useMoneyFormatter } from '../session/sessionHooks';

function UnitsSold({ tonight }) {
  const { t } = useTranslation('dashboard');
  const isLive = useSelector(selectIsLive);
  const salesText =
    tonight.units_available > 0
      ? t('tonight.unitsSold', { soldCount: tonight.nights_sold, count: tonight.units_available })
      : t('tonight.noUnits');

  return (
    <View className="flex-row items-center gap-1.5">
      {isLive ? <View className="h-2 w-2 rounded-full bg-live" /> : null}
      <AppText variant="caption" tone="mutedText" className="shrink">
        {joinDetails([isLive && t('tonight.live'), salesText])}
      </AppText>
    </View>
  );
}

export function TonightCard({ tonight }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card onPress={() => navigation.navigate(ROUTES.revenueHistory)} className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Metric
          size="large"
          label={t('tonight.revenue')}
          trailingIcon="chevron-forward"
          value={formatAmount(tonight.room_revenue)}
        />
        <UnitsSold tonight={tonight} />
      </View>
      <View className="max-w-[40%] items-center gap-1">
        <RingChart ratio={tonight.occupancy} label={t('tonight.occupancy')} />
        <AppText aria-hidden variant="caption" tone="mutedText" align="center">
          {t(isNarrowScreen ? 'trend.title' : 'tonight.occupancy')}
        </AppText>
      </View>
    </Card>
  );
}
