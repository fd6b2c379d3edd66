import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/programs.mjs';

const port = Number(process.env.E2E_PORT ?? 4751);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  workers: '75%',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 360, height: 568 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: { command: `node bin/cli.mjs --port ${port}`, port },
});
