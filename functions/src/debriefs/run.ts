import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Debrief, Profile } from '../../../domain/documents';
import type { Failure } from '../../../domain/status';
import { changeAccount } from '../accounts/caller';
import { book, ledgerRef } from '../credits/ledger';
import { touched } from '../database';
import { costlyCalls } from '../quotas';
import type { Server } from '../server';
import { RUN_DEADLINE_MS } from '../timeouts';
import { debriefRefs, ownDebrief } from './access';
import { newAnalysis, newEmail } from './documents';
import type { WriteUp } from './writeUp';

// Every write that a run makes, each one transaction. `startAnalysis` puts them in order.

export interface Run {
  uid: string;
  debriefId: string;
  number: number;
}

export const runOf = (debrief: Debrief): Run => ({
  uid: debrief.authUserId,
  debriefId: debrief.id,
  number: debrief.run,
});

/** Ends a run with the debrief `failed`. */
export class RunFailure extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure);
    this.failure = failure;
  }
}

/** The sweep or a later run has taken the debrief over. */
export class Overtaken extends Error {}

/**
 * A transaction that goes ahead only while `run` holds its debrief. `change` gives
 * the fields to update, and the debrief comes back with them.
 */
function step<T extends unknown[]>(
  server: Server,
  { uid, debriefId, number }: Run,
  refs: [...{ [I in keyof T]: DocumentReference<T[I]> }],
  change: (
    held: { tx: Transaction; profile: Profile; debrief: Debrief },
    documents: Partial<T>,
  ) => Partial<Debrief>,
): Promise<Debrief> {
  const others: DocumentReference<unknown>[] = refs;
  return changeAccount(
    server,
    uid,
    [...debriefRefs(server, debriefId), ...others],
    (tx, profile, [stored, deletion, ...documents]) => {
      const debrief = ownDebrief(uid, stored, deletion);
      if (debrief.run !== number || debrief.deadline === null) {
        throw new Overtaken();
      }
      const fields = change({ tx, profile, debrief }, documents as Partial<T>);
      return update(server, tx, debrief, fields);
    },
  );
}

function update(
  { db }: Server,
  tx: Transaction,
  debrief: Debrief,
  fields: Partial<Debrief>,
): Debrief {
  tx.update(db.debriefs.doc(debrief.id), { ...fields, ...touched });
  return { ...debrief, ...fields };
}

/** Null for a debrief that is ready, or that another run still holds. */
export function claimRun(server: Server, uid: string, debriefId: string) {
  const quota = costlyCalls(server, uid);
  return changeAccount(
    server,
    uid,
    [quota.ref, ...debriefRefs(server, debriefId)],
    (tx, _profile, [counter, ...found]) => {
      const debrief = ownDebrief(uid, ...found);
      const now = server.now();
      if (debrief.status === 'ready' || (debrief.deadline ?? 0) > now) {
        return null;
      }
      quota.spend(tx, counter);
      return update(server, tx, debrief, {
        status: 'uploading',
        errorCode: null,
        run: debrief.run + 1,
        deadline: now + RUN_DEADLINE_MS,
      });
    },
  );
}

/** Lets go of a run that could not begin. It does not count against the daily limit. */
export function releaseRun(server: Server, run: Run) {
  const quota = costlyCalls(server, run.uid);
  return step(server, run, [quota.ref], ({ tx }, [counter]) => {
    quota.giveBack(tx, counter);
    return { deadline: null };
  });
}

/** Records the joined audio and takes the one credit. With none, the debrief stays uncharged. */
export function chargeRun(server: Server, run: Run, audio?: Partial<Debrief>) {
  return step(server, run, [], ({ tx, profile, debrief }) => {
    if (!debrief.creditCharged) {
      if (profile.credits < 1) {
        return { ...audio };
      }
      book(server, tx, profile, {
        reason: 'debrief',
        refId: debrief.id,
        delta: -1,
      });
    }
    return { ...audio, creditCharged: true, status: 'transcribing' };
  });
}

export const saveTranscript = (server: Server, run: Run, transcript: string) =>
  step(server, run, [], () => ({ transcript, status: 'analysing' }));

export function finishRun(server: Server, run: Run, writeUp: WriteUp) {
  const { analyses, followUpEmails } = server.db;
  return step(server, run, [], ({ tx, profile, debrief }) => {
    const { id } = debrief;
    tx.create(analyses.doc(id), newAnalysis(profile, debrief, writeUp));
    tx.create(followUpEmails.doc(id), newEmail(profile, debrief, writeUp));
    return { status: 'ready', deadline: null, transcript: null };
  });
}

export function failRun(server: Server, run: Run, failure: Failure) {
  const refId = run.debriefId;
  return step(
    server,
    run,
    [
      ledgerRef(server, 'debrief', refId),
      ledgerRef(server, 'refund_failed', refId),
    ],
    ({ tx, profile }, [charge, refund]) => {
      if (charge && !refund) {
        book(server, tx, profile, { reason: 'refund_failed', refId, delta: 1 });
      }
      return { status: 'failed', errorCode: failure, deadline: null };
    },
  );
}
