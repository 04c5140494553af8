import { MIN_SPOKEN_WORDS } from '../../../domain/limits';
import type { Interview } from './ask';
import type { Models } from './models';
import { ModelFailure, tryTwice } from './tries';
import { foldedWords } from './words';

/** Several times what anyone can say in one take. */
const MAX_TRANSCRIPT_LENGTH = 20_000;
/** People repeat pairs of words all the time, and longer runs rarely. */
const LOOP_WORDS = 3;
/** Silence also comes back as the same few words of thanks in changing order. */
const MIN_DIFFERENT_WORDS = 10;

const SOUND_MARKER =
  /[[(<（【][^\])>）】]{0,60}[\])>）】]|([*♪])[^*♪]{1,60}\1/g;
const CLAUSE_END = /[,.;:!?](?=\s|$)|[\n、，。！？]/;

const hintsFor = ({ company, roleTitle, interviewerName }: Interview) =>
  interviewerName
    ? [company, roleTitle, interviewerName]
    : [company, roleTitle];

export function hear(
  models: Models,
  audio: Uint8Array,
  details: Interview,
): Promise<string> {
  const request = { audio, hints: hintsFor(details) };
  return tryTwice(models, 'transcription', async signal => {
    const transcript = await models.transcriber.transcribe(request, signal);
    if (transcript.length > MAX_TRANSCRIPT_LENGTH) {
      throw new ModelFailure('more text than a take can hold');
    }
    return transcript;
  });
}

/** A name inside a sentence was spoken. Names alone, or all in a row, are an echo. */
function wordsBeyond(hints: string[], text: string): string[] {
  const hinted = hints.flatMap(foldedWords);
  const spoken = text
    .split(CLAUSE_END)
    .map(foldedWords)
    .filter(clause => clause.some(word => !hinted.includes(word)))
    .flat();
  return withoutRuns(spoken, hinted.length, run => run === hinted.join(' '));
}

function withoutLoops(words: string[]): string[] {
  const seen = new Set<string>();
  return withoutRuns(words, LOOP_WORDS, run => {
    const isRepeat = seen.has(run);
    seen.add(run);
    return isRepeat;
  });
}

function withoutRuns(
  words: string[],
  length: number,
  isUnwanted: (run: string) => boolean,
): string[] {
  const kept = words.map(() => true);
  for (let start = 0; start + length <= words.length; start++) {
    if (isUnwanted(words.slice(start, start + length).join(' '))) {
      kept.fill(false, start, start + length);
    }
  }
  return words.filter((_, position) => kept[position]);
}

/** Sets aside what recognisers make of silence: sound markers, echoed hints and loops. */
export function hasEnoughSpeech(
  transcript: string,
  details: Interview,
): boolean {
  const words = withoutLoops(
    wordsBeyond(hintsFor(details), transcript.replace(SOUND_MARKER, ' ')),
  );
  return (
    words.length >= MIN_SPOKEN_WORDS &&
    new Set(words).size >= MIN_DIFFERENT_WORDS
  );
}
