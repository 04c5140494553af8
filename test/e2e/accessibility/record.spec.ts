import { expectAccessibleScreen } from '../../support/browser/audit';
import { test } from '../../support/browser/fixtures';

test.beforeEach(({ app, user }) => app.signIn(user));

test('details form with a validation error', async ({ app }) => {
  await app.startRecording({ 'Role title': '' });
  await expectAccessibleScreen(app, 'record-details', 'Fill this in.');
});

test('microphone denied', async ({ app, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.startRecording();
  await expectAccessibleScreen(app, 'record-denied', 'Open Settings');
});

test('recording', async ({ app }) => {
  await app.startRecording();
  await app.waitForTimer(1);
  await expectAccessibleScreen(app, 'record', 'Tap for another prompt');
});

test('discard confirmation', async ({ app }) => {
  await app.startRecording();
  await app.waitForTimer(1);
  await app.pressButton('Discard');
  await expectAccessibleScreen(app, 'record-discard', 'Discard this debrief?');
});

test('review of a take under 10 s', async ({ app }) => {
  await app.recordTake(1);
  await expectAccessibleScreen(app, 'review-too-short', 'Too short');
});

test.describe('with a finished take', () => {
  test.beforeEach(({ app }) => app.recordTake(10));

  test('review', async ({ app }) => {
    await expectAccessibleScreen(app, 'review', 'Review Audio');
  });

  test('queued', async ({ app, context }) => {
    await context.setOffline(true);
    await app.pressButton('Analyse');
    await expectAccessibleScreen(app, 'analysis-queued', 'back online');
  });

  test('analysis in progress', async ({ app, page }) => {
    // A route handler that never responds leaves the request pending.
    await page.route('**/startAnalysis', () => {});
    await app.pressButton('Analyse');
    await expectAccessibleScreen(app, 'analysis-progress', 'Uploading…');
  });

  test('waiting for a credit', async ({ app, user }) => {
    await user.addDebrief();
    await user.addDebrief();
    await user.addDebrief();
    await app.pressButton('Analyse');
    await expectAccessibleScreen(app, 'analysis-no-credit', 'Buy Credits');
  });
});
