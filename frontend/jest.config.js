const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@gorhom',
  '@tamagui',
  'standard-navigation',
  'p-limit',
  'p-retry',
  'is-network-error',
  'yocto-queue',
];

function project(platform, settings) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
    ...settings,
  };
}

const PHONE = {
  testMatch: ['<rootDir>/tests/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/support/native-modules.js',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', PHONE),
    project('android', PHONE),
    // For what the build of the browser tests leaves out.
    project('web', { testMatch: ['<rootDir>/tests/web/*.test.ts'] }),
  ],
};
