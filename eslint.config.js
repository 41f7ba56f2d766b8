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
  'administration attention backup cover dashboard figures handover health pull timeline',
  'contact questionnaires reminders vitals',
  'triage',
  'assignment',
  'visits',
  'tasks',
  'alerts',
  'clinical-summary hospital-stays notes',
  'patients',
  'accounts audit',
  'services.ts',
  'changes content realtime',
  'db http',
  'events',
];

const DOMAIN_ORDER = [
  'all-routes.ts socket.ts',
  'administration attention audit cover dashboard figures handover pull timeline',
  'tasks triage',
  'alerts clinical-summary contact questionnaires reminders visits worsening',
  'content hospital-stays notes vitals',
  'patients sync',
  'accounts',
];

/** `*` stands for every folder that is not named, so a new subject needs a line only once another imports it. */
const APP_ORDERS = {
  mobile: ['*', 'app', 'components', 'store', 'lib', 'locales', 'assets constants'],
  'mobile/components': [
    '*',
    'auth staff',
    'attention contact hospital-stays reminders visits vitals',
    'charts questionnaires',
    'advice sync',
    'measurements',
    'ui',
  ],
  'mobile/store': [
    'create-store.ts lifecycle',
    '*',
    'reminders vitals',
    'drafts sync',
    'api',
    'session',
    'connection device',
    'core',
  ],
  'mobile/lib': ['*', 'vitals', 'realtime sync', 'api navigation platform'],
};

function zonesOf(root, order) {
  const named = order.flatMap((line) => line.split(' '));
  const unnamed = readdirSync(new URL(root, import.meta.url)).filter(
    (name) => !name.includes('.') && name !== 'node_modules' && !named.includes(name),
  );
  if (unnamed.length > 0 && !named.includes('*'))
    throw new Error(`Give ${unnamed.join(', ')} a place in the order of ${root}`);

  const levels = order.map((line) => (line === '*' ? unnamed : line.split(' ')).map((name) => `${root}/${name}`));
  return levels.flatMap((level, index) =>
    level.flatMap((target) => {
      const from = levels.slice(0, index + 1).flatMap((others) => others.filter((other) => other !== target));
      return from.length > 0 ? { target, from, message: 'See the order of folders in eslint.config.js.' } : [];
    }),
  );
}

function keepInOrder(orders) {
  const zones = Object.entries(orders).flatMap(([root, order]) => zonesOf(root, order));
  const basePath = fileURLToPath(new URL('.', import.meta.url));
  return {
    files: Object.keys(orders).map((root) => `${root}/**/*.{ts,tsx}`),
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

// oxlint looks for cycles between files (see `npm run check`): in a second, where the rule here takes minutes.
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
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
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
  // Only the app's bundler needs the variables spelled out.
  { files: ['bench/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  keepInOrder({ 'domain/src': DOMAIN_ORDER }),
  keepInOrder({ 'server/src': SERVER_ORDER }),
  keepInOrder(APP_ORDERS),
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
);
