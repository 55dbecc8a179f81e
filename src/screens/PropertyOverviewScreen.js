import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Card,
  FloatingButton,
  IconDisc,
  SectionHeader,
  SkeletonList,
  StackScreen,
  TextLink,
} from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { RecordLoader } from '../features/editor/RecordLoader';
import { ArchiveButton } from '../features/properties/ArchiveButton';
import { useProperty } from '../features/properties/propertyHooks';
import { describeProperty } from '../features/properties/propertySummary';
import { UnitList } from '../features/properties/UnitList';
import { ROUTES } from '../navigation/routes';

function PropertyHeader({ property }) {
  const { t } = useTranslation('properties');
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconDisc name={property.active ? 'business-outline' : 'archive-outline'} size={44} />
          <View className="flex-1">
            <AppText variant="cardTitle">{property.name}</AppText>
            <AppText variant="secondary" tone="mutedText">
              {describeProperty(property)}
            </AppText>
          </View>
        </View>
        {property.active ? null : (
          <>
            <AppText variant="secondary" tone="secondaryText">
              {t('archive.notice')}
            </AppText>
            <ArchiveButton property={property} />
          </>
        )}
      </Card>
      <SectionHeader variant="muted" title={t('units.title')} className="-mb-1 mt-2" />
    </>
  );
}

export function PropertyOverviewScreen({ navigation, route }) {
  const { t } = useTranslation('properties');
  const { propertyId } = route.params;
  const { query, property } = useProperty(propertyId);
  const title = t('property.title');
  const editLink = (
    <TextLink
      label={t('common:actions.edit')}
      accessibilityLabel={t('property.editTitle')}
      onPress={() => navigation.navigate(ROUTES.propertyEditor, { propertyId })}
    />
  );

  return (
    <RecordLoader title={title} query={query} record={property} skeleton={<SkeletonList className="p-4" />}>
      {() => (
        <StackScreen
          title={title}
          headerRight={editLink}
          banner={<OfflineBanner query={query} />}
          onBack={navigation.goBack}
        >
          <UnitList
            units={property.units}
            header={<PropertyHeader property={property} />}
            onRefresh={query.refetch}
          />
          <FloatingButton
            label={t('units.add')}
            onPress={() => navigation.navigate(ROUTES.unitCreate, { propertyId })}
          />
        </StackScreen>
      )}
    </RecordLoader>
  );
}
