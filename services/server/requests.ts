import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import type { Refusal } from '../../domain/refusals';
import { withDeadline } from '../timing';
import type { Server } from './server';
import { fetched, refusalFor } from './snapshots';

const PAGE_SIZE = 200;
const DEADLINE_MS = 20_000;
const PAGE_DEADLINE_MS = 120_000;

const answerTo = <T>(request: Promise<T>, deadlineMs = DEADLINE_MS) =>
  withDeadline(
    request.catch(error => Promise.reject(refusalFor(error))),
    deadlineMs,
  );

/**
 * Single reads and writes, through Firestore Lite. With no network the full
 * SDK answers from an empty cache and queues writes in memory. Lite fails,
 * which leaves the outbox as the only queue.
 */
export function firestoreRequests(
  app: FirebaseApp,
  uid: string,
): Pick<Server, 'get' | 'update' | 'page'> {
  const db = getFirestore(app);

  return {
    get: (name, id) =>
      answerTo(getDoc(doc(db, name, id))).then(
        snapshot => (snapshot.exists() ? fetched(snapshot) : null),
        (refusal: Refusal) =>
          refusal.reason === 'not_found' ? null : Promise.reject(refusal),
      ),

    update: edit =>
      answerTo(
        updateDoc(doc(db, edit.collection, edit.id), {
          ...edit.fields,
          ...('status' in edit.fields && { sentAt: serverTimestamp() }),
          updatedAt: serverTimestamp(),
        }),
      ),

    async page(name, from) {
      const start = from
        ? [startAfter(new Timestamp(from.seconds, from.nanoseconds), from.id)]
        : [];
      const page = query(
        collection(db, name),
        where('authUserId', '==', uid),
        orderBy('updatedAt', 'desc'),
        orderBy(documentId(), 'desc'),
        ...start,
        limit(PAGE_SIZE),
      );
      const { docs } = await answerTo(getDocs(page), PAGE_DEADLINE_MS);
      const documents = docs.map(fetched);
      const last = docs[PAGE_SIZE - 1];
      if (!last) {
        return { documents, next: null };
      }
      const { seconds, nanoseconds }: Timestamp = last.get('updatedAt');
      return { documents, next: { seconds, nanoseconds, id: last.id } };
    },
  };
}
