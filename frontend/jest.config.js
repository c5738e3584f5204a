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
];

/** Every test runs once as each phone platform. */
module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/native-modules.js',
      ],
    };
  }),
};
