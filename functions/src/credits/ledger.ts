import { randomUUID } from 'node:crypto';
import type {
  QueryDocumentSnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import { documentSchemas, type Profile } from '../../../domain/documents';
import { created, derivedId, touched, type Stored } from '../database';
import type { Server } from '../server';

type Entry = Pick<Stored<'creditLedger'>, 'reason' | 'refId' | 'delta'>;

export const ledgerRef = (
  { db }: Server,
  reason: Entry['reason'],
  refId: string,
) => db.creditLedger.doc(derivedId(reason, refId));

/**
 * The only way that a balance moves: together with its ledger row. `profile` must
 * come from `tx`. Booking the same thing twice fails the transaction.
 */
export function book(
  server: Server,
  tx: Transaction,
  profile: Pick<Profile, 'id' | 'authUserId' | 'credits'>,
  entry: Entry,
) {
  const row = ledgerRef(server, entry.reason, entry.refId ?? profile.id);
  tx.create(row, {
    ...created(row.id, profile.authUserId),
    userId: profile.id,
    ...entry,
  });
  tx.update(server.db.profiles.doc(profile.authUserId), {
    credits: profile.credits + entry.delta,
    ...touched,
  });
}

/**
 * Keeps a row's amount, reason and month. Its id derives from what it records,
 * and its exact time could be matched to a store's, so both are replaced.
 */
export function anonymise(batch: WriteBatch, row: QueryDocumentSnapshot) {
  const { delta, reason, createdAt } = documentSchemas.creditLedger.parse(
    row.data(),
  );
  const month = new Date(createdAt).toISOString().slice(0, 'YYYY-MM'.length);
  const id = randomUUID();
  // Without the precondition, two purges at once would each leave a copy.
  batch.delete(row.ref, { exists: true });
  batch.create(row.ref.parent.doc(id), { id, delta, reason, month });
}
