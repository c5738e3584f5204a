import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../scripts/tools.ts';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  reporter: 'line',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  build: { external: ['**/dist/**'] },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
    },
  },
});
