import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { CallableInput } from '../../../domain/callables';
import { SIGN_IN_CODE } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusals';
import { derivedId, readAll } from '../database';
import { refuseAs } from '../errors';
import { codeRequests, DAY_MS } from '../quotas';
import type { Server } from '../server';
import type { Caller } from './caller';
import { signInCodeMail } from './mails';

const { digits, lifetimeMs, maxWrongTries, perAddressPerDay, resendAfterMs } =
  SIGN_IN_CODE;

export const signInCodeRef = ({ db }: Server, email: string) =>
  db.signInCodes.doc(derivedId('address', email));

/** A slow hash, because a fast one over a million codes hides nothing. */
async function hashOf(code: string, email: string) {
  const derive = promisify<string, string, number, Buffer>(scrypt);
  return (await derive(code, email, 32)).toString('hex');
}

/** Replaces the address's code, within the limits. Gives a function that undoes it. */
async function storeCode(
  server: Server,
  ip: string,
  email: string,
  codeHash: string,
) {
  const ref = signInCodeRef(server, email);
  const quota = codeRequests(server, ip);

  const replaced = await server.firestore.runTransaction(async tx => {
    const [stored, counter] = await readAll(tx, ref, quota.ref);
    const now = server.now();
    const recent = stored?.sentAt.filter(at => now - at < DAY_MS) ?? [];
    if (recent.length >= perAddressPerDay) {
      throw new Refusal('code_daily_limit');
    }
    if (recent.some(at => now - at < resendAfterMs)) {
      throw new Refusal('code_too_soon');
    }
    quota.spend(tx, counter);
    tx.set(ref, {
      codeHash,
      wrongTries: 0,
      sentAt: [now, ...recent],
      expiresAt: now + DAY_MS,
    });
    return stored;
  });

  return () =>
    server.firestore.runTransaction(async tx => {
      const [stored] = await readAll(tx, ref);
      // A code that has been guessed at still counts, or failing mail would give endless tries.
      if (stored?.codeHash !== codeHash || stored.wrongTries > 0) {
        return;
      }
      if (replaced) {
        tx.set(ref, replaced);
      } else {
        tx.delete(ref);
      }
    });
}

export async function requestSignInCode(
  server: Server,
  { ip }: Caller,
  { email }: CallableInput<'requestSignInCode'>,
) {
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const undo = await storeCode(server, ip, email, await hashOf(code, email));
  await server.mailer.send(signInCodeMail(email, code)).catch(async error => {
    await undo();
    refuseAs('mail_failed')(error);
  });
}

/** Uses the code up, or refuses. */
export async function redeemCode(server: Server, email: string, code: string) {
  const ref = signInCodeRef(server, email);
  const codeHash = await hashOf(code, email);

  // The reason is returned, since throwing it would roll back the count of wrong tries.
  const reason = await server.firestore.runTransaction(async tx => {
    const [stored] = await readAll(tx, ref);
    if (!stored?.codeHash || server.now() - stored.sentAt[0] >= lifetimeMs) {
      return 'code_expired';
    }
    if (stored.wrongTries >= maxWrongTries) {
      return 'code_locked';
    }
    if (stored.codeHash !== codeHash) {
      const wrongTries = stored.wrongTries + 1;
      tx.update(ref, { wrongTries });
      return wrongTries < maxWrongTries ? 'code_wrong' : 'code_locked';
    }
    tx.update(ref, { codeHash: null });
    return null;
  });
  if (reason) {
    throw new Refusal(reason);
  }
}
