import {
  FieldValue,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { v5 as uuidV5 } from 'uuid';
import { z } from 'zod';
import { documentSchemas, type Collection } from '../../domain/documents';

const cleanup = z.object({ sweepAt: z.number(), linksExpireAt: z.number() });
export type Cleanup = z.output<typeof cleanup>;

/** The collections that no client can read. */
const privateSchemas = {
  signInCodes: z.object({
    /** Null once the code has been used. */
    codeHash: z.string().nullable(),
    wrongTries: z.int(),
    /** When the last day's codes were sent, newest first. */
    sentAt: z.tuple([z.number()], z.number()),
    expiresAt: z.number(),
  }),
  counters: z.object({ count: z.int(), expiresAt: z.number() }),
  closingAccounts: cleanup,
  closingDebriefs: cleanup.extend({
    authUserId: z.string(),
    wasReady: z.boolean(),
  }),
  /** When the newest pattern refresh read its debriefs. It outlives the report. */
  patternReads: z.object({ readAt: z.string() }),
};

const schemas = { ...documentSchemas, ...privateSchemas };
export type Stored<C extends keyof typeof schemas> = z.output<
  (typeof schemas)[C]
>;
type Collections = {
  [C in keyof typeof schemas]: CollectionReference<Stored<C>, Stored<C>>;
};

export const OWNED_COLLECTIONS = Object.keys(documentSchemas) as Collection[];

/** Every collection, typed on writing and checked on reading. */
export function collectionsOf(firestore: Firestore): Collections {
  const entries = Object.entries(schemas).map(([name, schema]) => [
    name,
    firestore.collection(name).withConverter<DocumentData>({
      toFirestore: (data: DocumentData) => data,
      fromFirestore: snapshot => schema.parse(snapshot.data()),
    }),
  ]);
  return Object.fromEntries(entries) as Collections;
}

/** One account's documents, as they are stored. */
export const ownedBy = (
  firestore: Firestore,
  collection: Collection | 'closingDebriefs',
  uid: string,
) => firestore.collection(collection).where('authUserId', '==', uid);

/** Reads in one round trip, in a transaction or outside one. A missing document is `undefined`. */
export async function readAll<T extends unknown[]>(
  reader: Pick<Firestore, 'getAll'>,
  ...refs: { [I in keyof T]: DocumentReference<T[I]> }
) {
  const snapshots = await reader.getAll(...(refs as DocumentReference[]));
  return snapshots.map(snapshot => snapshot.data()) as Partial<T>;
}

export const touched = { updatedAt: FieldValue.serverTimestamp() };

/** The fields that every document of an account begins with. */
export const created = (id: string, authUserId: string) => ({
  id,
  authUserId,
  createdAt: FieldValue.serverTimestamp(),
  ...touched,
});

// Stored ids depend on this value: changing it would let a charge or a purchase count twice.
const ID_NAMESPACE = '6c1f0d52-83a7-4b0e-9d34-5e7a21c9f8b6';

/** The same uuid for the same facts, so that a repeat cannot add a document. */
export const derivedId = (kind: string, key: string) =>
  uuidV5(Buffer.from(`${kind}:${key}`), ID_NAMESPACE);
