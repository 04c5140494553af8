import { randomUUID } from 'node:crypto';
import { TAKE } from '../../domain/limits';
import { recordingPath } from '../../functions/src/debriefs/audioPaths';
import {
  newAnalysis,
  newDebrief,
  newEmail,
} from '../../functions/src/debriefs/documents';
import { writeUp } from '../../functions/src/debriefs/writeUp';
import { recomputePatterns } from '../../functions/src/patterns/refreshPatterns';
import type { Server } from '../../functions/src/server';
import { sampleInterviews } from './sampleInterviews';
import { silentM4a } from './silence';

const DEBRIEFS_PER_BATCH = 50;
const DURATION_SEC = TAKE.maxMs / 1000;

/**
 * Adds ready debriefs with silent recordings, for no credit, and gives their ids,
 * newest first. `backdated` stores each at its interview's time, as in an account
 * that grew for years; a phone that has already synced does not notice those.
 */
export async function addSampleDebriefs(
  server: Server,
  uid: string,
  count: number,
  { backdated = false } = {},
) {
  const { db, firestore } = server;
  const profile = (await db.profiles.doc(uid).get()).data();
  if (!profile) {
    throw new Error(`No account has the uid ${uid}.`);
  }
  const recording = await silentM4a(DURATION_SEC);
  const partSizes = [recording.length];
  const ids: string[] = [];
  let batch = firestore.batch();

  for (const interview of sampleInterviews(count, server.now())) {
    const { details, transcript, heldAt } = interview;
    const debriefId = randomUUID();
    const debrief = newDebrief(profile, { debriefId, details, partSizes });
    const written = await writeUp(server.models, transcript, details);
    const audioPath = recordingPath(debrief);
    await server.audio.write(audioPath, recording);

    const documents = {
      debriefs: {
        ...debrief,
        status: 'ready',
        run: 1,
        audioPath,
        durationSec: DURATION_SEC,
      },
      analyses: newAnalysis(profile, debrief, written),
      followUpEmails: {
        ...newEmail(profile, debrief, written),
        ...(ids.length % 4 > 0 && { status: 'sent', sentAt: heldAt }),
      },
    };
    for (const [collection, document] of Object.entries(documents)) {
      batch.create(firestore.collection(collection).doc(debriefId), {
        ...document,
        createdAt: heldAt,
        ...(backdated && { updatedAt: heldAt }),
      });
    }

    ids.push(debriefId);
    if (ids.length % DEBRIEFS_PER_BATCH === 0 || ids.length === count) {
      await batch.commit();
      batch = firestore.batch();
    }
  }
  await recomputePatterns(server, uid);
  return ids;
}
