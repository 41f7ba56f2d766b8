import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

test('the phone app declares what a call needs, in its own words, and nothing more', () => {
  const printed = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(printed.toString())._internal.modResults;
  expect(ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('televisit'),
    NSMicrophoneUsageDescription: expect.stringContaining('televisit'),
    UIBackgroundModes: expect.arrayContaining(['audio']),
  });
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked).toEqual(expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'WAKE_LOCK']));
  expect(asked).not.toContain('SYSTEM_ALERT_WINDOW');
  expect(asked).not.toContain('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
});
