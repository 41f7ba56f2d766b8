import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec,jest}.{ts,tsx}'];

/** A folder imports only from the lines below its own. */
const SERVER_ORDER = [
  'testing',
  'cli',
  'demo',
  'server.ts',
  'subjects.ts',
  'administration attention backup cover dashboard handover health',
  'questionnaires reminders vitals',
  'triage',
  'assignment',
  'visits',
  'tasks',
  'alerts',
  'hospital-stays',
  'patients',
  'accounts audit',
  'services.ts',
  'content realtime',
  'db http',
  'events',
];

const DOMAIN_ORDER = [
  'all-routes.ts socket.ts',
  'administration attention audit cover dashboard handover',
  'alerts questionnaires reminders visits',
  'content hospital-stays tasks vitals',
  'patients sync',
  'accounts',
];

function keepInOrder(root, order) {
  const levels = order.map((line) => line.split(' '));
  const folders = readdirSync(new URL(root, import.meta.url)).filter((name) => !name.includes('.'));
  const unplaced = folders.filter((name) => !levels.flat().includes(name));
  if (unplaced.length > 0) throw new Error(`Give ${unplaced.join(', ')} a place in the order of ${root}`);

  const zones = levels.flatMap((level, index) =>
    level.flatMap((name) => {
      const from = levels.slice(0, index + 1).flatMap((others) => others.filter((other) => other !== name));
      return from.length > 0 ? { target: name, from, message: 'See the order of folders in eslint.config.js.' } : [];
    }),
  );
  const basePath = fileURLToPath(new URL(root, import.meta.url));
  return {
    files: [`${root}/**`],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath, zones }] },
  };
}

function forbidImports(files, group, message) {
  return {
    files,
    ignores: [...TESTS, '**/testing/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'mobile/{android,ios}/', 'mobile/*-env.d.ts', 'test-results/'] },
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these, and much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['{domain,server,mobile}/**/*.{ts,tsx}'], ignores: ['server/src/cli/**'], rules: { 'no-console': 'error' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  keepInOrder('domain/src', DOMAIN_ORDER),
  keepInOrder('server/src', SERVER_ORDER),
  forbidImports(['domain/**'], ['node:*', '**/server/**', '**/mobile/**', '@telehf/*'], 'The domain is pure rules.'),
  forbidImports(
    ['server/**'],
    ['**/mobile/**', '@telehf/mobile'],
    'The server shares code with the app only through the domain.',
  ),
  forbidImports(
    ['mobile/**/*.{ts,tsx}'],
    ['**/server/**', '@telehf/server'],
    'The app shares code with the server only through the domain.',
  ),
  forbidImports(
    ['mobile/{lib,store}/**'],
    ['**/server/**', '@telehf/server', '@/components/*', '@/app/*'],
    'Logic knows neither screens nor the server’s code.',
  ),
);
