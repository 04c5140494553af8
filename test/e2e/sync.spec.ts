import { AppPage } from '../support/browser/AppPage';
import { PHONE_CONTEXT_OPTIONS } from '../support/browser/chromium';
import { expect, test } from '../support/browser/fixtures';
import { listStorageKeys } from '../support/browser/storage';

test('the first sync stores more than one page of debriefs', async ({
  app,
  page,
  user,
}) => {
  await user.addSampleDebriefs(230);
  await app.signIn(user);
  await app.openSyncedHistory();

  const keys = await listStorageKeys(page);
  const prefix = `copy-${user.uid}/analyses/`;
  expect(keys.filter(key => key.startsWith(prefix))).toHaveLength(230);
});

test('opens a five-year-old debrief after an offline restart', async ({
  app,
  user,
}) => {
  await user.addSampleDebriefs(30);
  await user.addDebrief({
    company: 'Five Years Ago',
    interviewDate: `${new Date().getFullYear() - 5}-01-02`,
  });
  await app.signIn(user);
  await app.openSyncedHistory();

  await app.restartOffline();
  await expect(app.getButton('2 credits')).toBeVisible();
  await app.openTab('History');
  await app.pressButton('Show oldest first');
  await app.pressButton(/^Five Years Ago/);
  await expect(app.getSection('Transcript')).toContainText('checkout redesign');
  await app.pressButton('Follow-up email');
  await expect(app.getField('Message')).toHaveValue(/^Hi Sam,/);
});

test.describe('a second device on the same account', () => {
  let secondApp;

  test.beforeEach(async ({ app, user, browser, context }) => {
    await user.addDebrief({ company: 'Acme' });
    await user.addDebrief({ company: 'Globex' });
    await app.signIn(user);
    // `storageState` copies the Firebase session but not the device copy in IndexedDB.
    const secondPage = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      storageState: await context.storageState(),
    });
    secondApp = new AppPage(secondPage);
    await secondApp.launchApp();
    await secondApp.openSyncedHistory();
  });

  test.afterEach(() => secondApp.page.close());

  test('receives an edit while it is open', async ({ app }) => {
    await secondApp.pressButton(/^Acme/);
    await app.pressButton(/^Acme/);
    await app.getField('Your notes').fill('From the first device');

    await expect(secondApp.getField('Your notes')).toHaveValue(
      'From the first device',
    );
  });

  test('receives a deletion made while it was closed', async ({
    app,
    user,
  }) => {
    await secondApp.closeApp();
    await app.pressButton(/^Globex/);
    await app.pressButton('Delete debrief');
    await app.pressDialogButton('Delete');
    await expect.poll(() => user.listDocuments('deletions')).toHaveLength(1);

    await secondApp.launchApp();
    await secondApp.openTab('History');
    await expect.poll(() => secondApp.listHistoryCompanies()).toEqual(['Acme']);
  });
});

test('an offline deletion is sent after reconnecting', async ({
  app,
  user,
  context,
}) => {
  await user.addDebrief();
  await app.signIn(user);
  await app.openSyncedHistory();
  await context.setOffline(true);
  await app.pressButton(/^Mothlight/);
  await app.pressButton('Delete debrief');
  await app.pressDialogButton('Delete');
  await expect(app.getText('No debriefs yet')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => user.listDocuments('debriefs')).toEqual([]);
});
