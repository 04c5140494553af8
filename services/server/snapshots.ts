import type { DocumentData, FirestoreError } from 'firebase/firestore';
import { Refusal, type Reason } from '../../domain/refusals';
import type { Fetched } from './server';

export function fetched(snapshot: {
  id: string;
  data(): DocumentData;
}): Fetched {
  const data = snapshot.data();
  return { id: snapshot.id, updatedAt: data.updatedAt.toMillis(), data };
}

const REASONS: Partial<Record<FirestoreError['code'], Reason>> = {
  // An owner rule denies a document that does not exist.
  'permission-denied': 'not_found',
  'not-found': 'not_found',
  unauthenticated: 'unauthenticated',
  unavailable: 'unreachable',
  // What Lite makes of a request that got no answer.
  unknown: 'unreachable',
};

export const refusalFor = (error: FirestoreError): Refusal =>
  new Refusal(REASONS[error.code] ?? 'server_error');
