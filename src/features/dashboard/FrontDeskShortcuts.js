import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Icon, SectionHeader } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { navigateToTab, ROUTES } from '../../navigation/routes';
import { formatNumber } from '../../utils/numbers';

const SEGMENT_ICONS = { arrivals: 'log-in-outline', departures: 'log-out-outline', in_house: 'bed-outline' };

/** `lists` is the front desk response. Without it the shortcuts still work, and show no counts. */
export function FrontDeskShortcuts({ lists }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();

  function openFrontDesk(params) {
    navigateToTab(navigation, ROUTES.frontDesk, params);
  }

  return (
    <View className="gap-2">
      <SectionHeader
        title={t('frontDesk.title')}
        actionLabel={t('frontDesk.open')}
        onAction={() => openFrontDesk()}
      />
      <View className="flex-row gap-2">
        {Object.entries(SEGMENT_ICONS).map(([segment, icon]) => (
          <Card
            key={segment}
            padding="none"
            onPress={() => openFrontDesk({ segment })}
            className={`flex-1 px-2.5 py-2 ${isNarrowScreen ? 'gap-0.5' : 'flex-row items-center gap-2'}`}
          >
            <Icon name={icon} tone="brand" />
            <View className="shrink">
              <AppText variant="cardTitle" tabular>
                {formatNumber(lists?.[segment].length)}
              </AppText>
              <AppText variant="caption" tone="mutedText" numberOfLines={1} adjustsFontSizeToFit>
                {t(`frontDesk.${segment}`)}
              </AppText>
            </View>
          </Card>
        ))}
      </View>
    </View>
  );
}
