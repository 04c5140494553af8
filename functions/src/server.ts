import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { collectionsOf } from './database';
import type { Parts } from './parts';

export function createServer(app: App, parts: Parts) {
  const firestore = getFirestore(app);
  return {
    ...parts,
    auth: getAuth(app),
    firestore,
    db: collectionsOf(firestore),
    now: Date.now,
  };
}

/** The first argument of every server function, and its only way to the outside. */
export type Server = ReturnType<typeof createServer>;
