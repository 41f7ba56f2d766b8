const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidFile } = require('./android-file');

const CLASS = 'org.telehf.notifications.TimeZoneReceiver';
const SOURCE = `package org.telehf.notifications

import android.content.Context
import android.content.Intent
import expo.modules.notifications.service.NotificationsService

class TimeZoneReceiver : NotificationsService() {
  override fun handleIntent(context: Context, intent: Intent) {
    onSetupScheduledNotifications(context, intent)
  }
}
`;

/**
 * Android's alarms are instants, and expo-notifications works them out anew only after a restart or an update.
 * This has it do so in a new time zone too, so that a daily 08:00 is 08:00 there.
 */
module.exports = function withTimeZoneReceiver(config) {
  return withAndroidManifest(withAndroidFile(config, `java/${CLASS.replaceAll('.', '/')}.kt`, SOURCE), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== CLASS),
      {
        $: { 'android:name': CLASS, 'android:exported': 'false' },
        'intent-filter': [{ action: [{ $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } }] }],
      },
    ];
    return mod;
  });
};
