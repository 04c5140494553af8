const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
// Joiners (U+200C, U+200D) stay: Persian, Indic scripts and emoji need them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Drops half an emoji, which a length limit can leave and a URL cannot carry. */
export function wellFormed(text: string): string {
  return text.replace(SURROGATES, pair => (pair.length === 2 ? pair : ''));
}

/** One line as the user meant it, without what pasting brings along. */
export function cleanLine(text: string): string {
  return wellFormed(text)
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}
