import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_TESTS = ['app/**/*.test.{js,jsx}', 'app/testing/**'];

const refuse = (regex, message) => ({ regex, message });

const NO_SERVER = refuse(
  '(^#|\\./)server/|^node:',
  'The app shares code with the server only through core/.',
);
const NO_ICON_BARREL = refuse('^@expo/vector-icons$', 'Import one icon set: the index ships every font.');
const NO_AXIOS = refuse('^axios$', 'Requests go through utils/http.');
const NO_HTTP = refuse('/utils/http$', 'Screens and components reach the server through data/.');
const NO_SCREENS = refuse('/screens/', 'Imports run one way: screens, components, data, http.');
const NO_COMPONENTS = refuse('/components/', 'Imports run one way: screens, components, data, http.');
const ONLY_SESSION = refuse('/state/(?!session$)', 'Drafts and the open cashout are built on data/.');
const NO_DATA = refuse('\\./data/', 'Imports run one way: screens, components, data, http.');

const restrictImports = (files, patterns) => ({
  files,
  ignores: [...APP_TESTS, '**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const appLayer = (folder, ...patterns) =>
  restrictImports([`app/src/${folder}/**/*.{js,jsx}`], [NO_SERVER, NO_ICON_BARREL, ...patterns]);

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'playwright-report/', 'test-results/']),
  { files: ['**/*.{js,jsx}'], extends: [js.configs.recommended] },
  {
    files: ['app/**/*.{js,jsx}'],
    extends: [expo],
    rules: {
      // These parse every imported package, and the bundle exports prove the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/src/**', 'core/**'], languageOptions: { globals: globals.node } },
  { files: ['core/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  { files: APP_TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
    // Playwright reads a fixture's dependencies from its first parameter, which may be `{}`.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['app/src/**/*.{js,jsx}'], ignores: APP_TESTS, rules: { 'no-console': 'error' } },

  restrictImports(['core/**/*.js'], [refuse('^(?!zod$|\\.\\.?/)', 'The core is pure: it imports only zod.')]),
  restrictImports(
    ['server/**/*.js'],
    [refuse('/app/src/', 'The server shares code with the app only through core/.')],
  ),
  restrictImports(
    ['server/features/**/service.js'],
    [refuse('/routes\\.js$|^fastify$', 'Imports run one way: route, service, queries.')],
  ),
  restrictImports(
    ['server/features/**/queries.js'],
    [refuse('/(routes|service)\\.js$', 'Imports run one way: route, service, queries.')],
  ),
  appLayer('screens', NO_AXIOS, NO_HTTP),
  appLayer('components', NO_AXIOS, NO_HTTP, NO_SCREENS),
  appLayer('data', NO_AXIOS, ONLY_SESSION, NO_SCREENS, NO_COMPONENTS),
  appLayer('state', NO_AXIOS, NO_SCREENS, NO_COMPONENTS),
  appLayer('utils', NO_SCREENS, NO_COMPONENTS, NO_DATA),
]);
