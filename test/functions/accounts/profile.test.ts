import { newUser } from '../../support/server/accounts';
import { expectBooks, outcomesAtOnce } from '../../support/server/outcomes';
import { testServer } from '../../support/server/testServer';

const server = testServer();

test('the first sign-in gives three credits, once', async () => {
  const user = await newUser(server);
  const outcomes = await outcomesAtOnce(2, () => user.call('ensureProfile'));
  expect(outcomes).toEqual(['ok', 'ok']);

  const profile = await user.get('profiles');
  expect(profile).toMatchObject({ email: user.email, freeGranted: true });
  expect(await user.all('creditLedger')).toMatchObject([
    { reason: 'free_grant', delta: 3, userId: profile.id },
  ]);

  await user.addCredits(-3);
  await user.call('ensureProfile');
  await expectBooks(user, 0);
});

test.each([
  [' Ada\nLovelace ', 'Ada Lovelace'],
  ['x'.repeat(81), null],
  [undefined, null],
])('a provider’s name %j is kept as %j', async (name, displayName) => {
  const user = await newUser(server, { name });
  await user.call('ensureProfile');
  expect(await user.get('profiles')).toMatchObject({ displayName });
});
