import { expect, test } from '../support/browser/fixtures';
import { listStorageKeys } from '../support/browser/storage';
import { createUser, generateEmailAddress } from '../support/browser/users';

// The test logins in dev/app/identities.tsx.
const GOOGLE_ADDRESS = 'robin@example.com';
const APPLE_ADDRESS = 'noor@example.com';

test('check 1: first sign-in credits', async ({ app }) => {
  await app.signIn({ email: generateEmailAddress() });

  await expect(app.getButton('3 credits')).toBeVisible();
  await expect(
    app.getText(
      'No debriefs yet. Record your first after your next interview.',
    ),
  ).toBeVisible();
});

test('rejects an incomplete email address', async ({ app }) => {
  await app.launchApp();
  await app.getField('Email address').fill('sam@');
  await app.pressButton('Email me a code');

  await expect(app.getText('Enter an email address')).toBeVisible();
});

test('ignores case and spaces in the address and the code', async ({
  app,
  user,
}) => {
  await user.addDebrief();
  await app.launchApp();
  const typedAddress = ` ${user.email.toUpperCase()} `;
  const code = await app.requestSignInCode(user.email, typedAddress);
  await app
    .getField('Sign-in code')
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(app.getText('Mothlight Studio')).toBeVisible();
});

test('shows an error when the code request has no connection', async ({
  app,
  context,
}) => {
  await app.launchApp();
  await app.getField('Email address').fill(generateEmailAddress());
  await context.setOffline(true);
  await app.pressButton('Email me a code');

  await expect(app.getText('We can’t reach Afterword')).toBeVisible();
});

test('stays signed in after a restart', async ({ app, page, user }) => {
  await app.signIn(user);
  await page.reload();
  await user.addDebrief();

  await expect(app.getText('Mothlight Studio')).toBeVisible();
});

test('sign-out clears the device copy', async ({ app, page, user }) => {
  await user.addDebrief();
  await app.signIn(user);
  await app.getText('Mothlight Studio').waitFor();
  await app.openTab('Account');
  await app.pressButton('Sign out');

  await expect(app.getButton('Email me a code')).toBeVisible();
  await expect.poll(() => listStorageKeys(page)).toEqual([]);
});

test('Google sign-in opens the existing account for its address', async ({
  app,
  server,
}) => {
  const user = await createUser(server, GOOGLE_ADDRESS);
  await user.addDebrief();
  await app.launchApp();
  await app.pressButton('Continue with Google');

  await expect(app.getButton('2 credits')).toBeVisible();
  await user.callFunction('deleteAccount');
});

test('Apple sign-in creates an account with the name from Apple', async ({
  app,
  server,
}) => {
  await app.launchApp();
  await app.pressButton('Continue with Apple');

  await expect(app.getButton('3 credits')).toBeVisible();
  const { uid } = await server.auth.getUserByEmail(APPLE_ADDRESS);
  await expect
    .poll(async () => (await server.db.profiles.doc(uid).get()).data())
    .toMatchObject({ displayName: 'Noor Aziz' });
});
