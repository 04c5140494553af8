import { callableInputs } from '../../domain/callables';
import { OWNED_COLLECTIONS } from '../../functions/src/database';
import { handle } from '../../functions/src/handle';
import { newAccount, newUser } from '../support/server/accounts';
import {
  readyDebrief,
  uploadedDebrief,
  uploadRequest,
} from '../support/server/debriefs';
import { outcomeOf } from '../support/server/outcomes';
import { testServer } from '../support/server/testServer';

const server = testServer();

const SIGNED_IN = Object.keys(callableInputs).filter(
  name => !name.endsWith('SignInCode'),
);
const ABOUT_A_DEBRIEF = SIGNED_IN.filter(
  name => callableInputs[name].shape?.debriefId,
);
const FITS_ALL = {
  ...uploadRequest(),
  receipt: { store: 'apple', id: '1', productId: 'pack' },
};

describe.each(SIGNED_IN)('%s refuses', name => {
  test('nobody signed in', async () => {
    const call = handle(server, { ip: '' }, name, FITS_ALL);
    expect(await outcomeOf(call)).toBe('unauthenticated');
  });

  test('an unverified address', async () => {
    const user = await newUser(server, { email_verified: false });
    expect(await outcomeOf(user.call(name, FITS_ALL))).toBe('unverified');
  });

  test('the token of a deleted user', async () => {
    const user = await newUser(server);
    await server.auth.deleteUser(user.uid);
    expect(await outcomeOf(user.call(name, FITS_ALL))).toBe('account_closed');
  });

  test('an account whose deletion has only begun', async () => {
    const account = await newAccount(server);
    const auth = { deleteUser: () => Promise.reject(new Error('cut off')) };
    await expect(
      account.call('deleteAccount', null, { ...server, auth }),
    ).rejects.toThrow('cut off');
    expect(await outcomeOf(account.call(name, FITS_ALL))).toBe(
      'account_closed',
    );
  });
});

test('a user with no profile is told to make one', async () => {
  const user = await newUser(server);
  expect(await outcomeOf(user.call('exportData'))).toBe('no_profile');
});

describe.each(ABOUT_A_DEBRIEF)('%s refuses', name => {
  const everythingOf = account =>
    Promise.all([
      ...OWNED_COLLECTIONS.map(account.all),
      server.audio.under(`audio/${account.uid}`),
    ]);

  test('a stranger’s debrief in any state, and changes nothing', async () => {
    const owner = await newAccount(server);
    const stranger = await newAccount(server);
    const deleted = await uploadedDebrief(owner);
    await deleted.call('deleteDebrief');
    const debriefs = [
      await uploadedDebrief(owner),
      await readyDebrief(owner),
      deleted,
    ];
    const before = await Promise.all([owner, stranger].map(everythingOf));

    for (const { request } of debriefs) {
      const posing = { ...request, authUserId: owner.uid };
      expect(await outcomeOf(stranger.call(name, posing))).toBe('not_found');
    }
    expect(await Promise.all([owner, stranger].map(everythingOf))).toEqual(
      before,
    );
  });

  test('an id that is a path', async () => {
    const account = await newAccount(server);
    const input = { ...FITS_ALL, debriefId: `../${FITS_ALL.debriefId}` };
    expect(await outcomeOf(account.call(name, input))).toBe('invalid_input');
  });
});
