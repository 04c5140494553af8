import { availableParallelism } from 'node:os';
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
  fullyParallel: true,
  // Each worker runs a browser and adds Functions emulator processes.
  workers: Math.max(1, Math.min(availableParallelism() - 1, 3)),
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
    // `setControls` affects the whole stack, so a test that calls it is tagged @serial.
    { name: 'serial', grep: /@serial/, workers: 1 },
    {
      name: 'app',
      testIgnore: 'speech.spec.ts',
      grepInvert: /@serial/,
      dependencies: ['serial'],
    },
    { name: 'speech', testMatch: 'speech.spec.ts', workers: 1 },
  ],
  webServer: {
    command: `vite build ${VITE_FLAGS} && vite preview ${VITE_FLAGS}`,
    url: PREVIEW_URL,
    timeout: 300_000,
  },
});
