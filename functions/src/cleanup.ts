import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { LINK_LIFETIME_MS } from '../../domain/limits';
import type { Cleanup } from './database';
import { nullOn } from './errors';
import type { Server } from './server';
import { TIMEOUT_SECONDS } from './timeouts';

// A deletion is carried out twice. The first pass belongs to the callable, or to
// the sweep if that was cut off. The second comes when no upload link is left
// that could bring audio back.

const LAST_UPLOAD_MS = 5 * 60_000;

export const planCleanup = (
  { now }: Server,
  callable: 'deleteDebrief' | 'deleteAccount',
): Cleanup => ({
  sweepAt: now() + TIMEOUT_SECONDS[callable] * 1000,
  // The bucket checks a link when the upload begins, so a slow one can end after it expires.
  linksExpireAt: now() + LINK_LIFETIME_MS + LAST_UPLOAD_MS,
});

export const isFirstPass = (cleanup: Cleanup) =>
  cleanup.sweepAt < cleanup.linksExpireAt;

/** Runs one pass, then books the next or, after the last, drops the marker. */
export async function runCleanup(
  { now }: Server,
  marker: DocumentReference,
  { linksExpireAt }: Cleanup,
  pass: () => Promise<unknown>,
) {
  const isLast = now() >= linksExpireAt;
  await pass();
  await (isLast
    ? marker.delete()
    : marker
        .update({ sweepAt: linksExpireAt })
        .catch(nullOn(GrpcStatus.NOT_FOUND)));
}
