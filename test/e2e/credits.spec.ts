import { FREE_CREDITS } from '../../domain/limits';
import { expect, test } from '../support/browser/fixtures';

test.beforeEach(({ app, user }) => app.signIn(user));

test('check 6: no credits', async ({ app, user }) => {
  for (let index = 0; index < FREE_CREDITS; index++) {
    await user.addDebrief();
  }
  await app.getButton('0 credits').waitFor();
  await app.pressButton('Start New Debrief');

  await expect(app.getByRole('heading', 'Buy Credits')).toBeVisible();
});

test.describe('checkout for the 10-pack', () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton('3 credits');
    await app.pressButton('Buy 10 credits');
  });

  test('check 7: purchase', async ({ app, user }) => {
    await app.pressDialogButton('Pay');

    await expect(app.getText('10 credits added')).toBeVisible();
    await expect(app.getText('You have 13 credits')).toBeVisible();
    expect(await user.listDocuments('purchases')).toMatchObject([
      { status: 'paid', credits: 10 },
    ]);
  });

  test('a cancelled purchase changes nothing', async ({ app, user }) => {
    await app.pressDialogButton('Cancel');

    await expect(app.getButton('Buy 10 credits')).toBeEnabled();
    await expect(app.getText('You have 3 credits')).toBeVisible();
    expect(await user.listDocuments('purchases')).toEqual([]);
  });

  test('a declined payment shows an error', async ({ app }) => {
    await app.pressDialogButton('Decline');

    await expect(
      app.getText('The store didn’t take the payment'),
    ).toBeVisible();
  });

  test('an unverified payment is credited at the next launch', async ({
    app,
  }) => {
    await app.blockFirebase();
    await app.pressDialogButton('Pay');
    await app.getText('Your payment is safe').waitFor();
    await app.closeApp();
    await app.unblockFirebase();
    await app.launchApp();

    await expect(app.getButton('13 credits')).toBeVisible();
  });
});
