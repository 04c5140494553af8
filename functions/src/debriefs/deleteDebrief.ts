import type { CallableInput } from '../../../domain/callables';
import type { Profile } from '../../../domain/documents';
import { changeAccount } from '../accounts/caller';
import { isFirstPass, planCleanup, runCleanup } from '../cleanup';
import { created, type Stored } from '../database';
import { recomputePatterns } from '../patterns/refreshPatterns';
import type { Server } from '../server';
import { debriefRefs, refuseStranger } from './access';
import { debriefFolder } from './audioPaths';

/** The part of a deletion that cannot be in its transaction. */
export function clearDebrief(
  server: Server,
  id: string,
  closing: Stored<'closingDebriefs'>,
) {
  const { authUserId, wasReady } = closing;
  const marker = server.db.closingDebriefs.doc(id);
  return runCleanup(server, marker, closing, async () => {
    await server.audio.removeFolder(debriefFolder({ authUserId, id }));
    if (wasReady && isFirstPass(closing)) {
      await recomputePatterns(server, authUserId);
    }
  });
}

/** Also records an id that it has not seen, since that upload may still be on its way. */
export async function deleteDebrief(
  server: Server,
  { authUserId: uid }: Profile,
  { debriefId: id }: CallableInput<'deleteDebrief'>,
) {
  const { db } = server;
  const closing = await changeAccount(
    server,
    uid,
    [db.closingDebriefs.doc(id), ...debriefRefs(server, id)],
    (tx, _profile, [begun, debrief, deletion]) => {
      refuseStranger(uid, debrief, deletion);
      if (deletion) {
        return begun;
      }
      const marker = {
        ...planCleanup(server, 'deleteDebrief'),
        authUserId: uid,
        wasReady: debrief?.status === 'ready',
      };
      tx.create(db.deletions.doc(id), created(id, uid))
        .set(db.closingDebriefs.doc(id), marker)
        .delete(db.debriefs.doc(id))
        .delete(db.analyses.doc(id))
        .delete(db.followUpEmails.doc(id));
      return marker;
    },
  );
  if (closing) {
    await clearDebrief(server, id, closing);
  }
}
