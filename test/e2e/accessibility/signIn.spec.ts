import { expectAccessibleScreen } from '../../support/browser/audit';
import { test } from '../../support/browser/fixtures';
import { generateEmailAddress } from '../../support/browser/users';

test.beforeEach(({ app }) => app.launchApp());

test('sign-in form', async ({ app }) => {
  await expectAccessibleScreen(app, 'sign-in', 'Email me a code');
});

test('wrong code', async ({ app }) => {
  const code = await app.requestSignInCode(generateEmailAddress());
  const wrongCode = code === '000000' ? '111111' : '000000';
  await app.getField('Sign-in code').fill(wrongCode);
  await expectAccessibleScreen(app, 'sign-in-code', 'That code isn’t right');
});
