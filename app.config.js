const { version } = require('./package.json');
const { colors } = require('./src/styles/colors');

const APP_ID = 'com.pergola.app';

module.exports = {
  name: 'Pergola',
  slug: 'pergola',
  version,
  scheme: APP_ID,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // The offline cache holds guests' details, which must not reach a cloud backup.
    allowBackup: false,
    // Expo's template declares these. Imports and exports use system pickers, which need none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.brand },
  },
  plugins: [
    'expo-font',
    // The app is in English, and its calendar and timeline compute positions from the left.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.brand }],
    'expo-web-browser',
  ],
  extra: { apiUrl: process.env.API_URL },
};
