import type { Debrief } from '../../../domain/documents';
import { TAKE } from '../../../domain/limits';
import { logError } from '../errors';
import type { AudioStore } from '../parts';
import { partPath, partsFolder, recordingPath } from './audioPaths';
import { frameSeconds, readM4a, writeM4a, type Aac } from './m4a';
import { RunFailure } from './run';

const sameFormat = ({ format: a }: Aac, { format: b }: Aac) =>
  a.codec === b.codec &&
  a.sampleRate === b.sampleRate &&
  a.numberOfChannels === b.numberOfChannels;

/** Joins without re-encoding, so a part in another format than the longest is left out. */
async function join(files: Uint8Array[]) {
  const readable = (await Promise.allSettled(files.map(readM4a)))
    .flatMap(part => (part.status === 'fulfilled' ? [part.value] : []))
    .filter(part => part.frames.length > 0);
  const [longest] = readable.toSorted(
    (a, b) => b.frames.length - a.frames.length,
  );
  if (!longest) {
    throw new RunFailure('unreadable_audio');
  }

  const parts = readable.filter(part => sameFormat(part, longest));
  const frameMs = frameSeconds(longest.format) * 1000;
  const frames = parts
    .flatMap(part => part.frames)
    .slice(0, Math.floor(TAKE.maxMs / frameMs));
  const durationMs = frames.length * frameMs;
  if (durationMs < TAKE.minMs - TAKE.toleranceMs) {
    throw new RunFailure('too_short');
  }
  return {
    file: await writeM4a({ format: longest.format, frames }),
    durationSec: Math.round(durationMs / 1000),
    skippedParts: files.length - parts.length,
  };
}

/** Stores the uploaded parts as one recording. Null while a part has not arrived. */
export async function joinParts(audio: AudioStore, debrief: Debrief) {
  const files = await Promise.all(
    debrief.partSizes.map((size, index) =>
      size === 0 ? new Uint8Array() : audio.read(partPath(debrief, index)),
    ),
  );
  if (!files.every(file => file !== null)) {
    return null;
  }
  const { file, ...measures } = await join(files);
  const audioPath = recordingPath(debrief);
  await audio.write(audioPath, file);
  return { file, fields: { audioPath, ...measures } };
}

/** Never rejects. Parts stay while one of them holds what the recording does not. */
export async function removeJoinedParts(audio: AudioStore, debrief: Debrief) {
  if (debrief.skippedParts === 0) {
    await audio
      .removeFolder(partsFolder(debrief))
      .catch(error => logError('Joined parts were left behind', error));
  }
}
