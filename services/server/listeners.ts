import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  disableNetwork,
  enableNetwork,
  getFirestore,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { Server } from './server';
import { fetched, refusalFor } from './snapshots';

const changedAfter = (ms: number | undefined) =>
  ms === undefined
    ? []
    : [
        where('updatedAt', '>', Timestamp.fromMillis(ms)),
        orderBy('updatedAt', 'desc'),
      ];

export function firestoreListeners(
  app: FirebaseApp,
  uid: string,
): Pick<Server, 'listen' | 'reconnect'> {
  const db = getFirestore(app);

  return {
    listen: (wanted, onAnswer, signal) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) {
          return resolve();
        }
        const stop = onSnapshot(
          query(
            collection(db, wanted.collection),
            where('authUserId', '==', uid),
            ...changedAfter(wanted.updatedAfter),
          ),
          { includeMetadataChanges: true },
          snapshot => {
            // Offline, a query succeeds with whatever the cache holds: nothing.
            if (!snapshot.metadata.fromCache) {
              onAnswer(snapshot.docs.map(fetched)).catch(error => {
                stop();
                reject(error);
              });
            }
          },
          error => reject(refusalFor(error)),
        );
        signal.addEventListener('abort', () => {
          stop();
          resolve();
        });
      }),

    // Left alone, the SDK sits out its back-off for several more seconds.
    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
