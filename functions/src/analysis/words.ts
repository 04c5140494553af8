const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

export interface Word {
  text: string;
  start: number;
  end: number;
}

/** Finds words by dictionary in scripts that put no spaces between them. */
export function locateWords(text: string): Word[] {
  const words: Word[] = [];
  for (const { segment, index, isWordLike } of segmenter.segment(text)) {
    if (isWordLike) {
      words.push({ text: segment, start: index, end: index + segment.length });
    }
  }
  return words;
}

/** For comparing: without case, accents, full-width forms or curly apostrophes. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .normalize('NFC');

export const foldedWords = (text: string): string[] =>
  locateWords(text).map(word => fold(word.text));
