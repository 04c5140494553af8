import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { testStack } from '../server/testStack';

export const SPEECH_WAV_PATH = path.join(testStack.home, 'speech.wav');
const WAV_BYTES_PER_SECOND = 32_000;

export const PARAGRAPHS = [
  'I have just come out of the interview and I think it went quite well. They asked me about my last project and I gave a good example with real numbers, which they seemed to like.',
  'Then they asked what I knew about the company and I did not have a good answer. I talked for far too long about my old job and the manager had to stop me.',
  'At the end we talked about their plans for next year and the size of the team. I said that I would send two references by Friday, and they will call me next week.',
];

/** Writes `text` as speech to `SPEECH_WAV_PATH` and returns its duration in seconds. */
export function synthesizeSpeech(text) {
  execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', SPEECH_WAV_PATH]);
  return Math.ceil(statSync(SPEECH_WAV_PATH).size / WAV_BYTES_PER_SECOND);
}

const splitWords = text => text.toLowerCase().match(/[a-z']+/g);

/** Returns the word-level Levenshtein distance divided by the word count of `expectedText`. */
export function getWordErrorRate(expectedText, actualText) {
  const expectedWords = splitWords(expectedText);
  const actualWords = splitWords(actualText);

  let previousRow = [...actualWords.keys(), actualWords.length];
  for (const [rowIndex, expectedWord] of expectedWords.entries()) {
    const row = [rowIndex + 1];
    for (const [index, actualWord] of actualWords.entries()) {
      const substitution =
        previousRow[index] + (expectedWord === actualWord ? 0 : 1);
      const deletion = previousRow[index + 1] + 1;
      const insertion = row[index] + 1;
      row.push(Math.min(substitution, deletion, insertion));
    }
    previousRow = row;
  }
  return previousRow.at(-1) / expectedWords.length;
}
