import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Profile } from '../../../domain/documents';
import { Refusal } from '../../../domain/refusals';
import { readAll } from '../database';
import { nullOn } from '../errors';
import { costlyCalls } from '../quotas';
import type { Server } from '../server';

export interface Caller {
  ip: string;
  /** The claims of a checked ID token. It outlives its user by up to an hour. */
  token?: {
    uid: string;
    email?: string;
    email_verified?: boolean;
    name?: string;
  };
}

export const unlessNoUser = nullOn('auth/user-not-found');

export function verifiedUser({ token }: Caller) {
  if (!token) {
    throw new Refusal('unauthenticated');
  }
  if (!token.email || !token.email_verified) {
    throw new Refusal('unverified');
  }
  return { uid: token.uid, email: token.email.toLowerCase(), name: token.name };
}

export async function refuseIfClosed({ auth, db }: Server, uid: string) {
  const [marker, user] = await Promise.all([
    db.closingAccounts.doc(uid).get(),
    auth.getUser(uid).catch(unlessNoUser),
  ]);
  if (marker.exists || !user) {
    throw new Refusal('account_closed');
  }
}

async function rejectMissingProfile(
  server: Server,
  uid: string,
): Promise<never> {
  await refuseIfClosed(server, uid);
  throw new Refusal('no_profile');
}

/** A profile goes in the same commit that closes its account, so to have one is to be open. */
export async function profileOf(server: Server, caller: Caller) {
  const { uid } = verifiedUser(caller);
  const profile = (await server.db.profiles.doc(uid).get()).data();
  return profile ?? rejectMissingProfile(server, uid);
}

/**
 * A transaction on an open account: `change` gets the profile and the documents
 * of `refs`, read in one round trip. Whatever creates a document goes through
 * here, so nothing can be written behind an account's purge.
 */
export function changeAccount<T extends unknown[], Result>(
  server: Server,
  uid: string,
  refs: [...{ [I in keyof T]: DocumentReference<T[I]> }],
  change: (tx: Transaction, profile: Profile, documents: Partial<T>) => Result,
): Promise<Result> {
  return server.firestore.runTransaction(async tx => {
    const [profile, ...documents] = await readAll<[Profile, ...unknown[]]>(
      tx,
      server.db.profiles.doc(uid),
      ...refs,
    );
    if (!profile) {
      return rejectMissingProfile(server, uid);
    }
    return change(tx, profile, documents as Partial<T>);
  });
}

export function spendCostlyCall(server: Server, uid: string) {
  const quota = costlyCalls(server, uid);
  return changeAccount(server, uid, [quota.ref], (tx, _profile, [counter]) =>
    quota.spend(tx, counter),
  );
}
