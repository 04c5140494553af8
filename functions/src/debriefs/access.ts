import type { Debrief } from '../../../domain/documents';
import { Refusal } from '../../../domain/refusals';
import { readAll, type Stored } from '../database';
import type { Server } from '../server';

/** What an id can be taken by: a debrief, or the record of its deletion. */
export const debriefRefs = ({ db }: Server, debriefId: string) =>
  [db.debriefs.doc(debriefId), db.deletions.doc(debriefId)] as const;

type Found = [debrief?: Debrief, deletion?: Stored<'deletions'>];

export function refuseStranger(uid: string, ...found: Found) {
  if (found.some(document => document && document.authUserId !== uid)) {
    throw new Refusal('not_found');
  }
}

export function ownDebrief(uid: string, ...found: Found): Debrief {
  refuseStranger(uid, ...found);
  const [debrief, deletion] = found;
  if (!debrief) {
    throw new Refusal(deletion ? 'deleted' : 'not_found');
  }
  return debrief;
}

export async function readOwnDebrief(
  server: Server,
  uid: string,
  debriefId: string,
) {
  const refs = debriefRefs(server, debriefId);
  return ownDebrief(uid, ...(await readAll(server.firestore, ...refs)));
}
