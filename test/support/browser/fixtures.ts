import { test as baseTest, expect } from '@playwright/test';
import { devParts } from '../../../dev/functions/parts';
import { connect, disconnect } from '../../../dev/stack/connect';
import { TRANSCRIPT } from '../samples';
import { testStack } from '../server/testStack';
import { AppPage } from './AppPage';
import { setControls } from './backend';
import { createUser } from './users';

/** Logged by Chromium or the Firebase SDK for failed requests and software rendering. */
const THIRD_PARTY_LOG =
  /Failed to load resource|@firebase\/firestore|WebGL|GL Driver/;

/** Runs in the page. At phone width the panel is below the app and makes the window scroll. */
function hideDevPanel() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('#panel { display: none !important }');
  document.adoptedStyleSheets.push(styleSheet);
}

export const test = baseTest.extend({
  server: [
    // Playwright requires the first parameter to be a destructuring pattern.
    async ({}, provideFixture) => {
      const server = connect(testStack.ports, devParts(testStack));
      await provideFixture(server);
      await disconnect(server);
    },
    { scope: 'worker' },
  ],

  user: async ({ server }, provideFixture) => {
    await provideFixture(await createUser(server));
  },

  /** Fails the test if the app throws, or logs an error or a warning. */
  app: async ({ page }, provideFixture) => {
    await setControls({
      speech: 'script',
      script: TRANSCRIPT,
      modelFails: false,
    });
    await page.addInitScript(hideDevPanel);
    const logs = [];
    page.on('pageerror', error => logs.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        logs.push(message.text());
      }
    });
    await provideFixture(new AppPage(page));
    expect(logs.filter(log => !THIRD_PARTY_LOG.test(log))).toEqual([]);
  },
});

export { expect };
