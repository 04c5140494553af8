import type { FollowUpEmail } from '../../domain/documents';
import {
  analyse,
  assembleEmail,
  draftEmail,
  hasEnoughSpeech,
  MODEL_TIMEOUTS_MS,
  pickTalkingPoints,
} from '../../functions/src/analysis';
import type { Feedback } from '../../functions/src/analysis/feedback';
import type { Analyst, Models } from '../../functions/src/analysis/models';
import { scriptedTranscriber } from '../models/scriptedTranscriber';
import type { Case } from './cases';

export type Result =
  | { outcome: 'ready'; feedback: Feedback; email: FollowUpEmail['drafted'] }
  | { outcome: 'not_enough_speech' }
  | { outcome: 'failed'; reason: string };

export async function runCase(analyst: Analyst, given: Case): Promise<Result> {
  const { transcript, interviewerName } = given;
  if (!hasEnoughSpeech(transcript, given)) {
    return { outcome: 'not_enough_speech' };
  }
  const models: Models = {
    analyst,
    transcriber: scriptedTranscriber(() => transcript),
    timeoutsMs: MODEL_TIMEOUTS_MS,
  };
  try {
    // In turn, so that a server with one slot spends no timeout on queueing.
    const feedback = await analyse(models, transcript, given);
    const points = await pickTalkingPoints(models, transcript, given);
    const draft = await draftEmail(models, { details: given, ...points });
    const email = assembleEmail(draft, { interviewerName, displayName: null });
    return { outcome: 'ready', feedback, email };
  } catch (error) {
    return { outcome: 'failed', reason: (error as Error).message };
  }
}
