import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../../scripts/chromium';

const port = Number(process.env.TEST_PORT ?? 5183);

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    viewport: { width: 800, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  webServer: {
    // A development build keeps React's warnings, and leaves `npm run dev` free to run beside it.
    command: `npx vite build dev --mode development --logLevel warn && npx vite preview dev --host 127.0.0.1 --port ${port} --strictPort`,
    cwd: '../..',
    env: { NODE_ENV: 'development' },
    url: `http://127.0.0.1:${port}`,
  },
});
