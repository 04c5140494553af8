import type { Analysis, Profile } from '../../../domain/documents';
import { PATTERNS } from '../../../domain/limits';
import { changeAccount, spendCostlyCall } from '../accounts/caller';
import { summarisePatterns } from '../analysis';
import { created, derivedId, ownedBy } from '../database';
import { logError } from '../errors';
import type { Server } from '../server';
import { recurringThemes } from './recurringThemes';

type Feedback = Pick<Analysis, 'weakSpots' | 'strengths'>;

async function reportOn({ models }: Server, feedback: Feedback[]) {
  if (feedback.length < PATTERNS.minDebriefs) {
    return null;
  }
  const counts = {
    basedOnCount: feedback.length,
    weakThemes: recurringThemes(feedback.map(each => each.weakSpots)),
    strengthThemes: recurringThemes(feedback.map(each => each.strengths)),
  };
  if (counts.weakThemes.length + counts.strengthThemes.length === 0) {
    return { ...counts, narrative: '' };
  }
  const narrative = await summarisePatterns(models, counts).catch(error => {
    logError('Patterns got no summary', error);
    return '';
  });
  return { ...counts, narrative };
}

export async function recomputePatterns(server: Server, uid: string) {
  const { db, firestore } = server;
  // An analysis exists exactly while its debrief is ready.
  const { docs, readTime } = await ownedBy(firestore, 'analyses', uid)
    .select('weakSpots', 'strengths')
    .get();
  const report = await reportOn(
    server,
    docs.map(doc => doc.data() as Feedback),
  );

  // The database's clock, as a string that sorts, orders refreshes across instances.
  const readAt = readTime.valueOf();
  const readRef = db.patternReads.doc(uid);
  const reportRef = db.patternReports.doc(uid);
  await changeAccount(server, uid, [readRef], (tx, profile, [newest]) => {
    if (newest && newest.readAt > readAt) {
      return;
    }
    tx.set(readRef, { readAt });
    if (report) {
      tx.set(reportRef, {
        ...created(derivedId('patterns', profile.id), uid),
        userId: profile.id,
        ...report,
      });
    } else {
      tx.delete(reportRef);
    }
  });
}

export async function refreshPatterns(server: Server, profile: Profile) {
  await spendCostlyCall(server, profile.authUserId);
  await recomputePatterns(server, profile.authUserId);
}
