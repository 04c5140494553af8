import type { Transaction } from 'firebase-admin/firestore';
import { COSTLY_CALLS_PER_DAY, SIGN_IN_CODE } from '../../domain/limits';
import { Refusal, type Reason } from '../../domain/refusals';
import { derivedId, type Stored } from './database';
import type { Server } from './server';

const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

interface Rule {
  limit: number;
  windowMs: number;
  reason: Reason;
}

/** A transaction reads `ref` with its other documents, then spends or gives back. */
function quota({ db, now }: Server, id: string, rule: Rule) {
  const ref = db.counters.doc(id);
  return {
    ref,
    spend(tx: Transaction, counter?: Stored<'counters'>) {
      const { count, expiresAt } =
        counter && counter.expiresAt > now()
          ? counter
          : { count: 0, expiresAt: now() + rule.windowMs };
      if (count >= rule.limit) {
        throw new Refusal(rule.reason);
      }
      tx.set(ref, { count: count + 1, expiresAt });
    },
    giveBack(tx: Transaction, counter?: Stored<'counters'>) {
      if (counter?.count) {
        tx.update(ref, { count: counter.count - 1 });
      }
    },
  };
}

export const costlyCalls = (server: Server, uid: string) =>
  quota(server, uid, {
    limit: COSTLY_CALLS_PER_DAY,
    windowMs: DAY_MS,
    reason: 'daily_limit',
  });

export const codeRequests = (server: Server, ip: string) =>
  quota(server, derivedId('caller', ip), {
    limit: SIGN_IN_CODE.perCallerPerHour,
    windowMs: HOUR_MS,
    reason: 'code_caller_limit',
  });
