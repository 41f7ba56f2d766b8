import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

test('check 12: exact alarms are declared on Android, and neither phone is set up for remote push', () => {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const output = execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { android, ios } = JSON.parse(output.toString())._internal.modResults;
  const { manifest } = android.manifest;

  expect(manifest['uses-permission'].map(({ $ }) => $)).toEqual(
    expect.arrayContaining([
      { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM' },
      { 'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove' },
    ]),
  );
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
});
