import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://127.0.0.1:8081';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../build/playwright',
  fullyParallel: true,
  reporter: 'dot',
  retries: process.env.CI ? 1 : 0,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  webServer: {
    command: 'npm run dev',
    cwd: '../..',
    url: PREVIEW_URL,
    env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
});
