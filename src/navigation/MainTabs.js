import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon } from '../components';
import { BookingsScreen } from '../screens/BookingsScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { FrontDeskScreen } from '../screens/FrontDeskScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ROUTES } from './routes';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
// Lets a label extend into its tab's padding, which the longest ones need on a 320-point screen.
const LABEL_STYLE = { minWidth: 64 };
const TABS = [
  { name: ROUTES.dashboard, component: DashboardScreen, icon: 'stats-chart' },
  { name: ROUTES.frontDesk, component: FrontDeskScreen, icon: 'key' },
  { name: ROUTES.bookings, component: BookingsScreen, icon: 'reader' },
  { name: ROUTES.calendar, component: CalendarScreen, icon: 'calendar' },
  { name: ROUTES.settings, component: SettingsScreen, icon: 'settings' },
];

const getTone = (isFocused) => (isFocused ? 'action' : 'mutedText');

function createTabOptions(icon, title) {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={23} tone={getTone(focused)} />
    ),
    // As in the system's tab bars, labels keep their size: five larger ones do not fit.
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="micro"
        weight="semibold"
        tone={getTone(focused)}
        allowFontScaling={false}
        numberOfLines={1}
        align="center"
        style={LABEL_STYLE}
      >
        {title}
      </AppText>
    ),
  };
}

export function MainTabs() {
  const { t } = useTranslation('session');
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={createTabOptions(icon, t(`tabs.${name}`))}
        />
      ))}
    </Tab.Navigator>
  );
}
