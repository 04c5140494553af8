import { randomUUID } from 'node:crypto';
import { FREE_CREDITS } from '../../../domain/limits';
import { changeAccount } from '../../../functions/src/accounts/caller';
import { book } from '../../../functions/src/credits/ledger';
import { handle } from '../../../functions/src/handle';

export const freshAddress = () => `${randomUUID()}@example.com`;

/** A verified user who has no profile yet. */
export async function newUser(server, claims = {}) {
  const email = freshAddress();
  const { uid } = await server.auth.createUser({ email, emailVerified: true });
  const token = { uid, email, email_verified: true, ...claims };

  async function all(collection) {
    const owned = server.db[collection].where('authUserId', '==', uid);
    return (await owned.get()).docs.map(doc => doc.data());
  }
  const get = async (collection, id = uid) =>
    (await server.db[collection].doc(id).get()).data();

  return {
    uid,
    email,
    server,
    /** Calls the plain function beneath a callable, on `server` or on a variant of it. */
    call: (name, data = null, on = server) =>
      handle(on, { ip: uid, token }, name, data),
    get,
    all,
    credits: async () => (await get('profiles')).credits,
    /** Moves the balance together with a ledger row. */
    addCredits: delta =>
      changeAccount(server, uid, [], (tx, profile) =>
        book(server, tx, profile, {
          reason: 'purchase',
          refId: randomUUID(),
          delta,
        }),
      ),
  };
}

export async function newAccount(server, { credits = FREE_CREDITS } = {}) {
  const account = await newUser(server);
  await account.call('ensureProfile');
  if (credits !== FREE_CREDITS) {
    await account.addCredits(credits - FREE_CREDITS);
  }
  return account;
}
