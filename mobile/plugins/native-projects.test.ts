import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { beforeAll, expect, test } from 'vitest';

const INTROSPECT = 'config --type introspect --json';
const BUNDLE = 'export:embed --platform android --dev false --entry-file index.ts --bundle-output ../dist/refused.js';
const HTTPS = { EXPO_PUBLIC_SERVER_URL: 'https://telehf.example.org' };

function expo(command, settings) {
  return spawnSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...command.split(' ')], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', ...settings },
    encoding: 'utf8',
  });
}

let config, ios, application, permissions;
beforeAll(() => {
  config = JSON.parse(expo(INTROSPECT, HTTPS).stdout);
  ios = config._internal.modResults.ios;
  const { manifest } = config._internal.modResults.android.manifest;
  [application] = manifest.application;
  permissions = Object.fromEntries(
    manifest['uses-permission'].map(({ $ }) => [$['android:name'].split('.').at(-1), $['tools:node'] ?? 'ask']),
  );
});

test('a call has its permissions, with reasons in both languages, and nothing more', () => {
  const { en, de } = config.locales;
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons).toEqual(expect.arrayContaining(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription']));
  for (const key of reasons) {
    expect([ios.infoPlist[key], en.ios[key], de.ios[key]]).toEqual([
      en.ios[key],
      expect.stringContaining('televisit'),
      expect.stringContaining('Televisite'),
    ]);
  }
  expect(ios.infoPlist.UIBackgroundModes).toContain('audio');

  expect(permissions).toMatchObject({ CAMERA: 'ask', RECORD_AUDIO: 'ask', MODIFY_AUDIO_SETTINGS: 'ask' });
  expect(permissions).toMatchObject({ WAKE_LOCK: 'ask', SYSTEM_ALERT_WINDOW: 'remove' });
  expect(permissions).not.toHaveProperty('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
});

test('on Android a call goes on behind other apps, and may use a Bluetooth headset', () => {
  for (const name of ['', '_MICROPHONE', '_CAMERA']) expect(permissions[`FOREGROUND_SERVICE${name}`]).toBe('ask');
  expect(permissions).toMatchObject({ BLUETOOTH: 'ask', BLUETOOTH_CONNECT: 'ask' });

  // The service's name must be the library's own, or the two manifests would not merge.
  const library = createRequire(import.meta.url).resolve(
    'react-native-background-actions/android/src/main/AndroidManifest.xml',
  );
  const [, ownPackage, ownName] = /package="(.+?)".*<service android:name="(.+?)"/s.exec(readFileSync(library, 'utf8'));
  expect(application.service.map(({ $ }) => $)).toContainEqual({
    'android:name': ownPackage + ownName,
    'android:foregroundServiceType': 'microphone|camera',
    'android:exported': 'false',
    'android:stopWithTask': 'true',
  });
});

test('check 12: exact alarms are declared on Android', () => {
  expect(permissions.SCHEDULE_EXACT_ALARM).toBe('ask');
});

test('the queue is sent in the background, and stays out of Android’s backups', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('reminders pass iOS’s Sleep Focus, and follow a change of time zone on Android', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  const heard = application.receiver.flatMap((receiver) => receiver['intent-filter']).flatMap(({ action }) => action);
  expect(heard).toContainEqual({ $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } });
});

test('iOS starts the app by the scene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleApplication',
  );
});

test('neither phone is set up for remote push or another hosted service', () => {
  expect(permissions.RECEIVE).toBe('remove');
  expect(application['meta-data'].map(({ $ }) => $)).toEqual(
    expect.arrayContaining([
      { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
      { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    ]),
  );
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
});

test('a build for an https server refuses cleartext on both platforms', () => {
  expect(application.$['android:usesCleartextTraffic']).toBe('false');
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test.for([
  [{ EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:8080' }, 'needs EXPO_PUBLIC_SERVER_URL to be an https:// address'],
  [{ EXPO_PUBLIC_SERVER_URL: '' }, 'needs EXPO_PUBLIC_SERVER_URL to be an https:// address'],
  [{ ...HTTPS, TELEHF_BASE_URL: '/app' }, 'Unset TELEHF_BASE_URL'],
])('the release bundle is refused with %o', ([settings, reason]) => {
  const { status, stderr } = expo(BUNDLE, settings);
  expect(stderr).toContain(reason);
  expect(status).not.toBe(0);
});

test('a development phone’s address does not stop the browser’s build', () => {
  expect(expo('config', { EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:8080', TELEHF_BASE_URL: '/app' }).status).toBe(0);
});
