const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { light } = require('../constants/palette.json');

function withExactAlarms(config) {
  return AndroidConfig.Permissions.withPermissions(config, ['android.permission.SCHEDULE_EXACT_ALARM']);
}

/** Without it, iOS treats a time-sensitive notification as an ordinary one. */
function withTimeSensitive(config) {
  return withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return mod;
  });
}

// expo-notifications prepares for remote push as well. This app has none, and must never ask for a token.
function withoutRemotePush(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });
  return AndroidConfig.Permissions.withBlockedPermissions(config, ['com.google.android.c2dm.permission.RECEIVE']);
}

// The plugin listed first makes its changes last.
exports.notificationPlugins = [
  withoutRemotePush,
  withExactAlarms,
  withTimeSensitive,
  './plugins/with-time-zone-receiver',
  ['expo-notifications', { icon: './assets/notification-icon.png', color: light.primary }],
];
