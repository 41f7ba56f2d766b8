const { light, dark } = require('./constants/palette.json');
const { callPlugins } = require('./plugins/calls');
const { notificationPlugins } = require('./plugins/notifications');
const { version } = require('../package.json');

const appId = process.env.TELEHF_APP_ID ?? 'org.telehf.app';
// Set by scripts/build-web.mjs alone, since only the browser build lives under a path.
const baseUrl = process.env.TELEHF_BASE_URL;
// On a phone it would prefix every deep link and asset.
if (baseUrl && ['prebuild', 'export:embed'].some((command) => process.argv.includes(command)))
  throw new Error('Unset TELEHF_BASE_URL for a phone build. The server’s address is EXPO_PUBLIC_SERVER_URL');

module.exports = {
  name: 'TeleHF',
  slug: 'telehf',
  scheme: 'telehf',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // A store takes an update only with a higher number.
    versionCode: version.split('.').reduce((code, part) => code * 1000 + parseInt(part, 10), 0),
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: light.primary },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle does not launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon.png',
        imageWidth: 120,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    './plugins/with-https-only',
    './plugins/without-backups',
    ...callPlugins,
    ...notificationPlugins,
  ],
  experiments: { baseUrl },
};
