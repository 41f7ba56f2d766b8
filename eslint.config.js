import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec,jest}.{ts,tsx}'];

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
