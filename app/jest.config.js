const PUBLISHED_UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  'p-limit',
  'yocto-queue',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/eachTest.js'],
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    // Jest has no XMLHttpRequest, so requests leave through axios's Node build.
    '^axios$': require.resolve('axios'),
    '^catalogs$': '<rootDir>/generated/catalogs.js',
  },
});

module.exports = async () => {
  (await import('../scripts/catalogs/forApp.js')).writeAppCatalogs();
  // The first render in a file compiles React Native, which is slow on a busy machine.
  return { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
};
