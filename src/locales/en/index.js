import bookingEditor from './bookingEditor.json';
import bookingFeed from './bookingFeed.json';
import bookings from './bookings.json';
import calendar from './calendar.json';
import common from './common.json';
import countries from './countries.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import exportStrings from './exports.json';
import frontDesk from './frontDesk.json';
import imports from './imports.json';
import onboarding from './onboarding.json';
import performance from './performance.json';
import properties from './properties.json';
import revenue from './revenue.json';
import scope from './scope.json';
import session from './session.json';
import settings from './settings.json';
import team from './team.json';

export const en = {
  bookingEditor,
  bookingFeed,
  bookings,
  calendar,
  common,
  countries,
  dashboard,
  errors,
  exports: exportStrings,
  frontDesk,
  imports,
  onboarding,
  performance,
  properties,
  revenue,
  scope,
  session,
  settings,
  team,
};
