import { randomUUID } from 'node:crypto';
import { nameSchema } from '../../../domain/inputs';
import { FREE_CREDITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusals';
import { book } from '../credits/ledger';
import { created, readAll } from '../database';
import type { Server } from '../server';
import { refuseIfClosed, verifiedUser, type Caller } from './caller';

export async function ensureProfile(server: Server, caller: Caller) {
  const { db, firestore } = server;
  const { uid, email, name } = verifiedUser(caller);
  const ref = db.profiles.doc(uid);
  if ((await ref.get()).exists) {
    return;
  }
  await refuseIfClosed(server, uid);

  await firestore.runTransaction(async tx => {
    const [existing, closing] = await readAll(
      tx,
      ref,
      db.closingAccounts.doc(uid),
    );
    if (closing) {
      throw new Refusal('account_closed');
    }
    if (existing) {
      return;
    }
    const profile = {
      ...created(randomUUID(), uid),
      email,
      displayName: nameSchema.safeParse(name).data ?? null,
      credits: 0,
      freeGranted: true,
    };
    tx.create(ref, profile);
    book(server, tx, profile, {
      reason: 'free_grant',
      refId: null,
      delta: FREE_CREDITS,
    });
  });
}
