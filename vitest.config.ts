import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_DATABASE_URL;
// Generous, because a limit here is a guard against hangs and not a measurement.
const shared = { testTimeout: 400_000, hookTimeout: 400_000, setupFiles: ['scripts/seed-property-tests.ts'] };

// For CI's time limit, these run there on SQLite alone.
const SLOWEST = ['**/{access,alert-life,bad-input}.test.ts'];

function serverProject(name: string, url: string): { test: object } {
  // Every test starts its own server, so a worker can load the server's code once for all files.
  return {
    test: {
      ...shared,
      name,
      isolate: false,
      include: ['server/**/*.test.ts'],
      exclude: ['**/node_modules/**', ...(url && process.env.CI ? SLOWEST : [])],
      env: { TEST_DATABASE_URL: url },
      globalSetup: url ? ['server/src/testing/migrated-template.ts'] : [],
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      { test: { ...shared, name: 'domain', include: ['domain/**/*.test.ts'] } },
      serverProject('sqlite', ''),
      ...(postgresUrl ? [serverProject('postgres', postgresUrl)] : []),
      {
        resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
        test: {
          ...shared,
          name: 'app',
          include: ['mobile/**/*.test.ts'],
          env: { TEST_DATABASE_URL: '', TZ: 'Europe/Berlin' },
        },
      },
    ],
  },
});
