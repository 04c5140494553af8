import { setControls } from '../support/browser/backend';
import { expect, test } from '../support/browser/fixtures';
import { TRANSCRIPT } from '../support/samples';

const QUEUED_MESSAGE = "Will analyse when you're back online.";

async function listLedgerReasons(user) {
  const ledger = await user.listDocuments('creditLedger');
  return ledger.map(entry => entry.reason).sort();
}

test.beforeEach(({ app, user }) => app.signIn(user));

test('check 2: full debrief flow', async ({ app, user }) => {
  await app.recordTake(40);
  await app.pressButton('Analyse');

  await expect(app.getSection('Summary')).toContainText('Acme');
  await expect(app.getSection('Weak spots')).toContainText('I rambled');
  await expect(app.getSection('Strengths')).toContainText('easy to follow');
  await app.pressButton('Follow-up email');
  await expect(app.getField('Message')).toHaveValue(/checkout redesign/);
  await app.pressButton('Close');
  await app.pressButton('Back');
  await expect(app.getButton('2 credits')).toBeVisible();
  expect(await user.listDocuments('debriefs')).toMatchObject([
    { status: 'ready' },
  ]);
});

test('a double tap on Analyse charges once', async ({ app, user }) => {
  await app.recordTake(11);
  await app.getButton('Analyse').dblclick();

  await expect
    .poll(() => user.listDocuments('debriefs'))
    .toMatchObject([{ status: 'ready' }]);
  expect(await listLedgerReasons(user)).toEqual(['debrief', 'free_grant']);
});

test('check 8: offline queue', async ({ app, user, context }) => {
  await context.setOffline(true);
  await app.recordTake(11);
  await app.pressButton('Analyse');
  await expect(app.getText(QUEUED_MESSAGE)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Queued')).toBeVisible();

  await context.setOffline(false);
  await expect(app.getText('Thank-you not sent')).toBeVisible();
  expect(await user.listDocuments('debriefs')).toMatchObject([
    { status: 'ready' },
  ]);
});

test('a queued debrief is analysed after a restart', async ({
  app,
  page,
  user,
}) => {
  await app.restartOffline();
  await app.recordTake(11);
  await app.pressButton('Analyse');
  await app.getText(QUEUED_MESSAGE).waitFor();
  await page.reload();
  await expect(app.getText('Queued')).toBeVisible();

  await app.unblockFirebase();
  await expect
    .poll(() => user.listDocuments('debriefs'))
    .toMatchObject([{ status: 'ready' }]);
});

test('check 9: failure refund @serial', async ({ app, user }) => {
  await setControls({ modelFails: true });
  await app.recordTake(11);
  await app.pressButton('Analyse');

  await expect(app.getText('Your credit is back')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
  expect(await user.listDocuments('debriefs')).toMatchObject([
    { status: 'failed' },
  ]);
  expect(await user.listDocuments('profiles')).toMatchObject([{ credits: 3 }]);
});

test('Retry does not charge again @serial', async ({ app, user }) => {
  await setControls({ modelFails: true });
  await user.addDebrief();
  await setControls({ modelFails: false });
  await app.pressButton(/Mothlight.*Failed/);
  await app.pressButton('Retry');

  await expect(app.getSection('Summary')).toBeVisible();
  expect(await listLedgerReasons(user)).toEqual([
    'debrief',
    'free_grant',
    'refund_failed',
  ]);
});

test('Record again replaces a debrief with too little speech @serial', async ({
  app,
  user,
}) => {
  await setControls({ script: 'Um, so.' });
  await user.addDebrief();
  await setControls({ script: TRANSCRIPT });
  await app.pressButton(/Mothlight.*Failed/);
  await expect(app.getText("We couldn't hear enough")).toBeVisible();

  await app.pressButton('Record again');
  await app.waitForTimer(11);
  await app.pressButton('Stop');
  await app.pressButton('Analyse');
  await expect
    .poll(() => user.listDocuments('debriefs'))
    .toMatchObject([{ company: 'Mothlight Studio', status: 'ready' }]);
});
