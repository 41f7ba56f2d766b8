import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

function expo(command, settings) {
  return spawnSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...command.split(' ')], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', ...settings },
    encoding: 'utf8',
  });
}

test('a build for an https server refuses cleartext on both platforms', () => {
  const { stdout } = expo('config --type introspect --json', { EXPO_PUBLIC_SERVER_URL: 'https://telehf.example.org' });
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test.for(['http://127.0.0.1:8080', ''])('the release bundle is refused with the address "%s"', (address) => {
  const bundle = 'export:embed --platform android --dev false --entry-file index.ts --bundle-output ../dist/refused.js';
  const { status, stderr } = expo(bundle, { EXPO_PUBLIC_SERVER_URL: address });
  expect(stderr).toContain('needs EXPO_PUBLIC_SERVER_URL to be an https:// address');
  expect(status).not.toBe(0);
});
