import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIsOwner } from '../features/session/sessionHooks';
import { BookingEditorScreen } from '../screens/BookingEditorScreen';
import { BookingMoveScreen } from '../screens/BookingMoveScreen';
import { BookingOverviewScreen } from '../screens/BookingOverviewScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { MemberEditorScreen } from '../screens/MemberEditorScreen';
import { OrganisationCreateScreen } from '../screens/OrganisationCreateScreen';
import { OrganisationEditorScreen } from '../screens/OrganisationEditorScreen';
import { PerformanceScreen } from '../screens/PerformanceScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { PropertiesScreen } from '../screens/PropertiesScreen';
import { PropertyEditorScreen } from '../screens/PropertyEditorScreen';
import { PropertyOverviewScreen } from '../screens/PropertyOverviewScreen';
import { RevenueDayScreen } from '../screens/RevenueDayScreen';
import { RevenueHistoryScreen } from '../screens/RevenueHistoryScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { UnitCreateScreen } from '../screens/UnitCreateScreen';
import { UnitEditorScreen } from '../screens/UnitEditorScreen';
import { MainTabs } from './MainTabs';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

/** The screens of an open organisation. */
export function MainStack() {
  const isOwner = useIsOwner();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ROUTES.mainTabs} component={MainTabs} />
      <Stack.Screen name={ROUTES.bookingOverview} component={BookingOverviewScreen} />
      <Stack.Screen name={ROUTES.bookingEditor} component={BookingEditorScreen} />
      <Stack.Screen name={ROUTES.bookingMove} component={BookingMoveScreen} />
      <Stack.Screen name={ROUTES.revenueHistory} component={RevenueHistoryScreen} />
      <Stack.Screen name={ROUTES.revenueDay} component={RevenueDayScreen} />
      <Stack.Screen name={ROUTES.performance} component={PerformanceScreen} />
      <Stack.Screen name={ROUTES.profile} component={ProfileEditorScreen} />
      <Stack.Screen name={ROUTES.organisationEditor} component={OrganisationEditorScreen} />
      <Stack.Screen name={ROUTES.organisationCreate} component={OrganisationCreateScreen} />
      <Stack.Screen name={ROUTES.deleteAccount} component={DeleteAccountScreen} />
      <Stack.Screen name={ROUTES.export} component={ExportScreen} />
      {isOwner && (
        <Stack.Group>
          <Stack.Screen name={ROUTES.properties} component={PropertiesScreen} />
          <Stack.Screen name={ROUTES.propertyOverview} component={PropertyOverviewScreen} />
          <Stack.Screen name={ROUTES.propertyEditor} component={PropertyEditorScreen} />
          <Stack.Screen name={ROUTES.unitCreate} component={UnitCreateScreen} />
          <Stack.Screen name={ROUTES.unitEditor} component={UnitEditorScreen} />
          <Stack.Screen name={ROUTES.team} component={TeamScreen} />
          <Stack.Screen name={ROUTES.memberEditor} component={MemberEditorScreen} />
          <Stack.Screen name={ROUTES.import} component={ImportScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
