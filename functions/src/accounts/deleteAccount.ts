import type {
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { Profile } from '../../../domain/documents';
import { planCleanup, runCleanup } from '../cleanup';
import { anonymise } from '../credits/ledger';
import { OWNED_COLLECTIONS, ownedBy, type Cleanup } from '../database';
import { accountFolder } from '../debriefs/audioPaths';
import { costlyCalls } from '../quotas';
import type { Server } from '../server';
import { unlessNoUser } from './caller';
import { signInCodeRef } from './signInCodes';

const DOCUMENTS_PER_BATCH = 250;

async function inBatches(
  query: Query,
  write: (batch: WriteBatch, doc: QueryDocumentSnapshot) => void,
) {
  const { docs } = await query.get();
  for (let start = 0; start < docs.length; start += DOCUMENTS_PER_BATCH) {
    const batch = query.firestore.batch();
    for (const doc of docs.slice(start, start + DOCUMENTS_PER_BATCH)) {
      write(batch, doc);
    }
    await batch.commit();
  }
}

async function purgeDocuments({ firestore }: Server, uid: string) {
  for (const name of [...OWNED_COLLECTIONS, 'closingDebriefs'] as const) {
    const owned = ownedBy(firestore, name, uid);
    await (name === 'creditLedger'
      ? inBatches(owned, anonymise)
      : inBatches(owned.select(), (batch, doc) => batch.delete(doc.ref)));
  }
}

export function purgeAccount(server: Server, uid: string, cleanup: Cleanup) {
  const marker = server.db.closingAccounts.doc(uid);
  return runCleanup(server, marker, cleanup, async () => {
    await server.auth.deleteUser(uid).catch(unlessNoUser);
    await purgeDocuments(server, uid);
    await server.audio.removeFolder(accountFolder(uid));
  });
}

export async function deleteAccount(
  server: Server,
  { authUserId: uid, email }: Profile,
) {
  const { db, firestore } = server;
  const cleanup = planCleanup(server, 'deleteAccount');
  await firestore
    .batch()
    .set(db.closingAccounts.doc(uid), cleanup)
    .delete(db.profiles.doc(uid))
    .delete(db.patternReads.doc(uid))
    .delete(costlyCalls(server, uid).ref)
    .delete(signInCodeRef(server, email))
    .commit();
  await purgeAccount(server, uid, cleanup);
}
