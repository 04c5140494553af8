import {
  GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { purgeAccount } from './accounts/deleteAccount';
import { clearDebrief } from './debriefs/deleteDebrief';
import { failRun, runOf } from './debriefs/run';
import { logError, nullOn } from './errors';
import type { Server } from './server';

const MOST_PER_SWEEP = 200;

/** The precondition spares a document that was renewed after the query saw it. */
const forget = ({ ref, updateTime }: QueryDocumentSnapshot) =>
  ref
    .delete({ lastUpdateTime: updateTime })
    .catch(nullOn(GrpcStatus.FAILED_PRECONDITION));

/** Settles what is overdue. One document's failure holds up no other. */
export async function sweep(server: Server) {
  const { db } = server;

  async function whenDue<T>(
    collection: Query<T>,
    field: keyof T & string,
    settle: (due: QueryDocumentSnapshot<T>) => Promise<unknown>,
  ) {
    const { docs } = await collection
      .where(field, '<=', server.now())
      .limit(MOST_PER_SWEEP)
      .get();
    for (const due of docs) {
      try {
        await settle(due);
      } catch (error) {
        logError(`Could not sweep ${due.ref.path}`, error);
      }
    }
  }

  await Promise.all([
    whenDue(db.debriefs, 'deadline', due =>
      failRun(server, runOf(due.data()), 'timed_out'),
    ),
    whenDue(db.closingDebriefs, 'sweepAt', due =>
      clearDebrief(server, due.id, due.data()),
    ),
    whenDue(db.closingAccounts, 'sweepAt', due =>
      purgeAccount(server, due.id, due.data()),
    ),
    whenDue(db.signInCodes, 'expiresAt', forget),
    whenDue(db.counters, 'expiresAt', forget),
  ]);
}
