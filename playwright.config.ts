import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

const port = Number(process.env.E2E_PORT ?? 5183);
const vite = '--config dev/vite.config.mts --outDir ../build/e2e --logLevel warn';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: [
      'npm run --silent build:server',
      `vite build ${vite} --minify false`,
      `vite preview ${vite} --port ${port}`,
    ].join(' && '),
    // React reports mistakes only in its development build, and the tests fail on any that it reports.
    env: { NODE_ENV: 'development' },
    port,
    timeout: 180_000,
  },
});
