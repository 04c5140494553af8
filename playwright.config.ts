import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from './test/support/browser/backend';
import {
  getLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
} from './test/support/browser/chromium';

const VITE_FLAGS = '--config dev/web/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.local/playwright',
  // `setControls` changes state that is global to the stack, so tests run serially.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'app', testIgnore: 'speech.spec.ts' },
    { name: 'speech', testMatch: 'speech.spec.ts' },
  ],
  webServer: {
    command: `vite build ${VITE_FLAGS} && vite preview ${VITE_FLAGS}`,
    url: PREVIEW_URL,
    timeout: 300_000,
    reuseExistingServer: true,
  },
});
