import { expectAccessibleScreen } from '../../support/browser/audit';
import { test } from '../../support/browser/fixtures';

/** The Firestore REST request that the first sync uses to fetch a page. */
const PAGE_REQUEST_URL = /:runQuery/;

test.describe('new user', () => {
  test.beforeEach(({ app, user }) => app.signIn(user));

  test('Home', async ({ app }) => {
    await expectAccessibleScreen(app, 'home-empty', 'No debriefs yet');
  });

  test('History', async ({ app }) => {
    await app.openTab('History');
    await expectAccessibleScreen(app, 'history-empty', 'No debriefs yet');
  });

  test('Patterns', async ({ app }) => {
    await app.openTab('Patterns');
    await expectAccessibleScreen(app, 'patterns-locked', '3 more debriefs');
  });

  test('Buy Credits', async ({ app }) => {
    await app.pressButton('3 credits');
    await expectAccessibleScreen(app, 'credits', '25 debriefs');
  });

  test('Account with a purchase', async ({ app }) => {
    await app.openTab('Account');
    await app.pressButton('Buy Credits');
    await app.pressButton('Buy 25 credits');
    await app.pressDialogButton('Pay');
    await app.pressButton('Back');
    await expectAccessibleScreen(app, 'account', 'Paid');
  });

  test('delete account confirmation', async ({ app }) => {
    await app.openTab('Account');
    await app.pressButton('Delete account');
    await expectAccessibleScreen(app, 'account-delete', 'Delete your account?');
  });
});

test.describe('History before the first sync completes', () => {
  test('loading', async ({ app, page, user }) => {
    await page.route(PAGE_REQUEST_URL, () => {});
    await app.signIn(user);
    await app.openTab('History');
    await expectAccessibleScreen(app, 'history-loading', 'Loading your');
  });

  test('offline', async ({ app, page, user }) => {
    await page.route(PAGE_REQUEST_URL, route => route.abort());
    await app.signIn(user);
    await app.openTab('History');
    await expectAccessibleScreen(app, 'history-offline', 'You’re offline');
  });

  test('server error', async ({ app, page, user }) => {
    await page.route(PAGE_REQUEST_URL, route =>
      route.fulfill({
        status: 429,
        json: { error: { message: 'Quota exceeded' } },
      }),
    );
    await app.signIn(user);
    await app.openTab('History');
    await expectAccessibleScreen(app, 'history-error', 'We couldn’t load');
  });
});

test.describe('40 debriefs, offline', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.addSampleDebriefs(40);
    await app.signIn(user);
    await app.openSyncedHistory();
    await app.restartOffline();
  });

  test('Home with an unfinished debrief', async ({ app, page }) => {
    await app.recordTake(1);
    await app.getByRole('heading', 'Review Audio').waitFor();
    await page.reload();
    await expectAccessibleScreen(app, 'home', 'Pick up where you left off');
  });

  test('History', async ({ app }) => {
    await app.openTab('History');
    await expectAccessibleScreen(app, 'history', 'Newest first');
  });

  test('History search with a swiped row', async ({ app }) => {
    await app.openTab('History');
    await app.getField('Search debriefs').fill('rambl');
    await app.swipeRowLeft(app.historyRows.first());
    await expectAccessibleScreen(app, 'history-search', 'rambl');
  });

  test('History search with no match', async ({ app }) => {
    await app.openTab('History');
    await app.getField('Search debriefs').fill('zzzz');
    await expectAccessibleScreen(app, 'history-no-match', 'No match');
  });

  test('Patterns', async ({ app }) => {
    await app.openTab('Patterns');
    await expectAccessibleScreen(app, 'patterns', 'Recurring weak spots');
  });

  test('Patterns after a failed Refresh', async ({ app }) => {
    await app.openTab('Patterns');
    await app.pressButton('Refresh');
    await expectAccessibleScreen(app, 'patterns-offline', 'We can’t reach');
  });
});
