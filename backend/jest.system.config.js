// Tests of the built `carpool` command, in processes of its own.
import api from './jest.config.js';

export default {
  ...api,
  testMatch: ['**/*.system-spec.ts'],
  testTimeout: 180_000,
};
