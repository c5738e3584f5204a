import common from '../common/jest.config.js';

export default {
  ...common,
  roots: ['src', 'test'],
  testMatch: ['**/*.spec.ts', '**/*.e2e-spec.ts'],
  testTimeout: 60_000,
  moduleNameMapper: { '^@carpool/common$': '<rootDir>/../common/src/index.ts' },
  globalSetup: './test/support/global-setup.js',
  globalTeardown: './test/support/global-teardown.js',
  setupFiles: ['./test/support/load-nest.ts'],
};
