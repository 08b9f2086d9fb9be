import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importRules } from './scripts/import-rules.js';
import { importsPointDown } from './scripts/lint/server-layers.js';
import { onlyOwnersWrite } from './scripts/lint/table-owners.js';

const TESTS = ['**/*.test.*', '**/test/**', 'e2e/**'];
const BROWSER_ONLY = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '.data', 'mobile/{android,ios}']),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  js.configs.recommended,
  {
    files: ['mobile/**'],
    extends: [expo],
    // The compiler checks these, and it understands the workspaces' exports.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-restricted-properties': [
        'error',
        ...['test', 'it', 'describe'].flatMap((object) =>
          ['only', 'skip'].map((property) => ({ object, property })),
        ),
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: TESTS, rules: { 'max-lines': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // A promise that nobody awaits is a payment step that nobody checks.
    files: ['{server,bridge,sandbox,cli}/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    plugins: {
      server: {
        rules: { 'imports-point-down': importsPointDown, 'only-owners-write': onlyOwnersWrite },
      },
    },
    rules: { 'server/imports-point-down': 'error', 'server/only-owners-write': 'error' },
  },
  {
    // The types allow these and the browser tests pass with them, but they crash a phone.
    files: ['{mobile,core}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_ONLY],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  { files: ['**/*.js'], ignores: ['**/assets/**'], languageOptions: { globals: globals.node } },
  { files: ['**/assets/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    // The assistant's page is ES5, where a `catch` has to name its error.
    files: ['server/src/alerts/stall/assets/*.js'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { caughtErrors: 'none' }] },
  },
  {
    files: ['mobile/*.js', 'mobile/test/**', 'mobile/**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importRules,
);
