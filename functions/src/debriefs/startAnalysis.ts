import type { CallableInput } from '../../../domain/callables';
import { storedDetailsSchema, type Debrief } from '../../../domain/documents';
import { Refusal } from '../../../domain/refusals';
import type { Failure } from '../../../domain/status';
import { hasEnoughSpeech, hear } from '../analysis';
import { logError } from '../errors';
import { recomputePatterns } from '../patterns/refreshPatterns';
import type { Server } from '../server';
import { debriefFolder, recordingPath } from './audioPaths';
import { joinParts, removeJoinedParts } from './joinParts';
import {
  chargeRun,
  claimRun,
  failRun,
  finishRun,
  Overtaken,
  releaseRun,
  RunFailure,
  runOf,
  saveTranscript,
} from './run';
import { writeUp } from './writeUp';

const failAs =
  (failure: Failure) =>
  (error: unknown): never => {
    logError(failure, error);
    throw new RunFailure(failure);
  };

const isDeletion = (error: unknown) =>
  error instanceof Refusal &&
  (error.reason === 'deleted' || error.reason === 'account_closed');

async function transcribe(server: Server, debrief: Debrief, file?: Uint8Array) {
  const audio = file ?? (await server.audio.read(recordingPath(debrief)));
  if (!audio) {
    throw new RunFailure('unreadable_audio');
  }
  const details = storedDetailsSchema.parse(debrief);
  const transcript = await hear(server.models, audio, details).catch(
    failAs('transcription_failed'),
  );
  if (!hasEnoughSpeech(transcript, details)) {
    throw new RunFailure('not_enough_speech');
  }
  return transcript;
}

async function runModels(server: Server, debrief: Debrief, file?: Uint8Array) {
  const run = runOf(debrief);
  const transcript =
    debrief.transcript ?? (await transcribe(server, debrief, file));

  // The user may have edited or deleted the debrief during transcription.
  const snapshot = await server.db.debriefs.doc(debrief.id).get();
  if (!snapshot.exists) {
    throw new Refusal('deleted');
  }
  const details = storedDetailsSchema.parse(snapshot.data());

  // Both must settle before the run ends, so that a failed run keeps its transcript.
  const transcriptPromise = saveTranscript(server, run, transcript);
  const writeUpPromise = writeUp(server.models, transcript, details);
  await Promise.allSettled([transcriptPromise, writeUpPromise]);

  await transcriptPromise;
  const result = await writeUpPromise.catch(failAs('analysis_failed'));
  await finishRun(server, run, result);
}

async function runToReady(server: Server, claimed: Debrief) {
  const run = runOf(claimed);
  const joined = claimed.audioPath
    ? undefined
    : await joinParts(server.audio, claimed);
  if (joined === null) {
    await releaseRun(server, run);
    throw new Refusal('parts_missing');
  }
  const debrief = await chargeRun(server, run, joined?.fields);
  if (!debrief.creditCharged) {
    await releaseRun(server, run);
    throw new Refusal('no_credit');
  }

  const removingParts = removeJoinedParts(server.audio, debrief);
  await runModels(server, debrief, joined?.file).finally(() => removingParts);
}

/** Whether the debrief became ready. If not, it has been failed and refunded. */
async function attempt(server: Server, claimed: Debrief) {
  try {
    await runToReady(server, claimed);
    return true;
  } catch (error) {
    if (error instanceof Refusal || error instanceof Overtaken) {
      throw error;
    }
    const isForeseen = error instanceof RunFailure;
    if (!isForeseen) {
      logError('A run broke off', error);
    }
    const failure = isForeseen ? error.failure : 'server_error';
    await failRun(server, runOf(claimed), failure);
    return false;
  }
}

/** Also serves Retry. A failed run resolves: the app reads the outcome from the debrief. */
export async function startAnalysis(
  server: Server,
  uid: string,
  { debriefId }: CallableInput<'startAnalysis'>,
) {
  const claimed = await claimRun(server, uid, debriefId);
  if (!claimed) {
    return;
  }
  try {
    if (await attempt(server, claimed)) {
      await recomputePatterns(server, uid).catch(error =>
        logError('Patterns were not refreshed', error),
      );
    }
  } catch (error) {
    if (error instanceof Overtaken) {
      return;
    }
    // The run may have stored the recording after the deletion cleared its folder.
    if (isDeletion(error)) {
      await server.audio.removeFolder(debriefFolder(claimed));
    }
    throw error;
  }
}
