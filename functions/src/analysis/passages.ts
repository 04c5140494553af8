import { locateWords, type Word } from './words';

/** Enough to stand as evidence, and few enough to read at a glance. */
const PASSAGE_WORDS = { min: 5, minOfSplitSentence: 14, max: 40 };

const PAUSE = { none: 0, breath: 1, thought: 2, clause: 3, sentence: 4 };

const ABBREVIATION = /^(?:dr|dra|mr|mrs|ms|mx|prof|sr|sra|st|vs|e\.g|i\.e)$/i;
const ENDS_UNSPACED =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]$/u;
// With no punctuation, these are the only sign of where a thought begins.
const NEW_THOUGHT = /^(?:anyway|but|then|so|um|uh)$/i;

function pauseBetween(before: Word, gap: string, after: Word): number {
  if (ABBREVIATION.test(before.text)) {
    return PAUSE.none;
  }
  if (/[\p{Sentence_Terminal}…]/u.test(gap)) {
    return PAUSE.sentence;
  }
  if (
    /[\p{Terminal_Punctuation}\n–—]/u.test(gap) ||
    (gap !== '' && ENDS_UNSPACED.test(before.text))
  ) {
    return PAUSE.clause;
  }
  if (NEW_THOUGHT.test(after.text)) {
    return PAUSE.thought;
  }
  return after.text === 'and' ? PAUSE.breath : PAUSE.none;
}

/** `pauses[n]` is the pause after the first n of the words that are left. */
function nextLength(pauses: number[]): number {
  const { min, minOfSplitSentence, max } = PASSAGE_WORDS;
  const longest = Math.max(0, Math.min(max, pauses.length - min));
  const reach = pauses.slice(0, longest + 1);
  const sentenceEnd = reach.indexOf(PAUSE.sentence, min);
  if (sentenceEnd !== -1) {
    return sentenceEnd;
  }
  return pauses.length <= max
    ? pauses.length
    : reach.lastIndexOf(Math.max(...reach.slice(minOfSplitSentence)));
}

/** Cuts a transcript into short stretches, each an exact part of it. */
export function passagesOf(transcript: string): string[] {
  const cuts = locateWords(transcript).map((word, position, words) => {
    const before = words[position - 1];
    if (!before) {
      return { pause: PAUSE.none, offset: 0 };
    }
    const gap = transcript.slice(before.end, word.start);
    // An opening quotation mark or a currency sign belongs to the next word.
    const opening = /(?<=\s)\S+$|\p{Ps}+$/u.exec(gap)?.[0] ?? '';
    return {
      pause: pauseBetween(before, gap, word),
      offset: word.start - opening.length,
    };
  });
  const pauses = cuts.map(cut => cut.pause);

  const passages: string[] = [];
  let from = 0;
  while (from < cuts.length) {
    const to = from + nextLength(pauses.slice(from));
    passages.push(
      transcript.slice(cuts[from]?.offset, cuts[to]?.offset).trim(),
    );
    from = to;
  }
  return passages;
}
