// Runs the flows in e2e/ against a build of the preview and the real API.
import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const previewPort = process.env.E2E_PREVIEW_PORT ?? '4173';
const apiPort = process.env.E2E_API_PORT ?? '3100';
const previewUrl = `http://127.0.0.1:${previewPort}`;
const apiUrl = `http://127.0.0.1:${apiPort}`;

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: 'preview',
      command: `vite build --logLevel error && vite preview --port ${previewPort}`,
      env: { WAVETRAIL_API_URL: apiUrl },
      url: previewUrl,
      timeout: 180_000,
    },
    {
      name: 'api',
      command: 'npm run -s start:e2e -w packages/server',
      cwd: '../..',
      env: { PORT: apiPort },
      url: `${apiUrl}/health`,
      timeout: 120_000,
      // Gives the server time to remove its test database.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
  ],
});
