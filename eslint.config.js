import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { catalogRules, convertedFolders } from './scripts/catalogs/lintRules.js';

const APP_TESTS = ['app/**/*.test.{js,jsx}', 'app/src/testing/**'];

const refuse = (regex, message) => ({ regex, message });

const NO_SERVER = refuse(
  '(^#|\\./)server/|^node:',
  'The app shares code with the server only through core/.',
);
const NO_APP = refuse('/app/src/', 'The server shares code with the app only through core/.');
const NO_ICON_BARREL = refuse('^@expo/vector-icons$', 'Import one icon set: the index ships every font.');
// Node knows no alias, so the pure modules that the simulation runs name a file in full.
const NO_CLIMBING = refuse('^\\.\\./\\.\\./(?!.*\\.js(on)?$)', 'Import from another folder through @/.');
const NO_AXIOS = refuse('^axios$', 'Requests go through http/client.');
const NO_HTTP = refuse('^@/http/client$', 'Screens and features reach the server through data/.');
const NO_OTHER_SCREEN = refuse(
  '^(@/screens/\\w+|\\.\\.)/[A-Z]\\w*/',
  'What several screens share belongs in features/.',
);

// In each list a folder imports only from those after it, so no two import each other.
const APP_LAYERS = ['screens', 'features', 'components', 'data', 'http', 'session', 'device', 'hooks'];
const APP_FEATURES = [
  'webApp',
  'staff',
  'payout',
  'period',
  'day',
  'shift',
  'drafts',
  'vouchers',
  'cashouts',
  'customers',
  'attempts',
];
const SERVER_FEATURES = `
  health housekeeping backups check exports summaries home days findings cashouts shifts vouchers customers machines
  accounts staff erasure invitations profile settings stores sessions users totals
  requestIds clockCheck locks audit throttle`
  .trim()
  .split(/\s+/);

const noneBefore = (folders, folder, prefix) => {
  if (!folders.includes(folder)) throw new Error(`Give "${folder}" a place among: ${folders.join(', ')}`);
  const before = folders.slice(0, folders.indexOf(folder));
  return refuse(`^${prefix}(${before.join('|')})/`, `Imports run one way: ${folders.join(', ')}.`);
};
const foldersIn = (path) => readdirSync(new URL(path, import.meta.url));

const restrictImports = (files, patterns) => ({
  files,
  ignores: [...APP_TESTS, '**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const ALSO_REFUSED_IN = {
  screens: [NO_HTTP, { ...NO_OTHER_SCREEN, caseSensitive: true }],
  features: [NO_HTTP],
  components: [refuse('^@/(data|http|session)/', 'Components know nothing of the server or the session.')],
};
const appFolder = (layer, subfolder = '', ...patterns) =>
  restrictImports(
    [`app/src/${layer}/${subfolder}**/*.{js,jsx}`],
    [
      NO_SERVER,
      NO_ICON_BARREL,
      NO_CLIMBING,
      noneBefore(APP_LAYERS, layer, '(@/|(\\.\\./)+)'),
      ...(layer === 'http' ? [] : [NO_AXIOS]),
      ...(ALSO_REFUSED_IN[layer] ?? []),
      ...patterns,
    ],
  );
const appFeature = (name) =>
  appFolder('features', `${name}/`, noneBefore(APP_FEATURES, name, '(@/features/|(\\.\\./)+)'));

const serverFeature = (name) => {
  const restrict = (file, ...patterns) =>
    restrictImports(
      [`server/features/${name}/**/${file}`],
      [NO_APP, noneBefore(SERVER_FEATURES, name, '(#server/features/|(\\.\\./)+)'), ...patterns],
    );
  const oneWay = 'Imports run one way: route, service, queries.';
  return [
    restrict('*.js'),
    restrict('service.js', refuse('/routes\\.js$|^fastify$', oneWay)),
    restrict('queries.js', refuse('/(routes|service)\\.js$', oneWay)),
  ];
};

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'app/android/',
    'app/generated/',
    'app/ios/',
    'playwright-report/',
    'test-results/',
  ]),
  { files: ['**/*.{js,jsx}'], extends: [js.configs.recommended] },
  {
    files: ['app/**/*.{js,jsx}'],
    extends: [expo],
    settings: {
      'import/core-modules': ['catalogs', 'web-fonts'],
      // Only to resolve the @/ alias: nothing checks types.
      'import/resolver': {
        typescript: { project: fileURLToPath(new URL('app/jsconfig.json', import.meta.url)) },
      },
    },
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
  { ...catalogRules, files: convertedFolders },

  restrictImports(
    ['core/**/*.js'],
    [refuse('^(?!zod$|@lingui/|\\.\\.?/)', 'The core is pure: it imports only zod and Lingui.')],
  ),
  restrictImports(['server/**/*.js'], [NO_APP]),
  ...foldersIn('server/features').flatMap(serverFeature),
  ...APP_LAYERS.map((layer) => appFolder(layer)),
  ...foldersIn('app/src/features').map(appFeature),
]);
