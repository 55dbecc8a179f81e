/** Route names, each with its params. */
export const ROUTES = {
  signIn: 'SignIn',
  accountLoading: 'AccountLoading',
  organisationPicker: 'OrganisationPicker',
  onboarding: 'Onboarding',

  mainTabs: 'MainTabs',
  dashboard: 'Dashboard',
  frontDesk: 'FrontDesk', // { segment? }
  bookings: 'Bookings',
  calendar: 'Calendar', // { blockId? }
  settings: 'Settings',

  bookingOverview: 'BookingOverview', // { bookingId }
  bookingEditor: 'BookingEditor', // { bookingId?, initialValues? }; without bookingId it creates
  bookingMove: 'BookingMove', // { bookingId }
  revenueHistory: 'RevenueHistory',
  revenueDay: 'RevenueDay', // { date }
  performance: 'Performance', // { period? }
  profile: 'Profile',
  organisationEditor: 'OrganisationEditor',
  organisationCreate: 'OrganisationCreate',
  deleteAccount: 'DeleteAccount',
  export: 'Export',

  // Registered for owners only.
  properties: 'Properties',
  propertyOverview: 'PropertyOverview', // { propertyId }
  propertyEditor: 'PropertyEditor', // { propertyId? }
  unitCreate: 'UnitCreate', // { propertyId }
  unitEditor: 'UnitEditor', // { unitId }
  team: 'Team',
  memberEditor: 'MemberEditor', // { memberId? }
  import: 'Import',
};

/** Opens a tab from any screen, closing the screens above the tabs. */
export function navigateToTab(navigation, tabName, params) {
  navigation.navigate(ROUTES.mainTabs, { screen: tabName, params }, { pop: true });
}
