/** Letters and marks that Unicode does not take apart, as a plain keyboard types them. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const NOT_ASCII = /[\u0080-\uffff]+/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** Text as it is compared: without case or accents. */
export const fold = (text: string): string =>
  text
    .replace(NOT_ASCII, run =>
      run
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(NOT_PLAIN, letter => PLAIN[letter] ?? letter),
    )
    .toLowerCase();

export interface Span {
  start: number;
  end: number;
}

/** Where folded terms stand in the text as it was written, in order and apart. */
export function spansOf(text: string, terms: readonly string[]): Span[] {
  // Folding changes lengths, so each folded unit remembers where it came from.
  let folded = '';
  const origins: Span[] = [];
  let start = 0;
  for (const letter of terms.length > 0 ? text : '') {
    const plain = letter < '\u0080' ? letter.toLowerCase() : fold(letter);
    const end = start + letter.length;
    const before = origins.at(-1);
    if (plain === '' && before) {
      before.end = end;
    }
    folded += plain;
    while (origins.length < folded.length) {
      origins.push({ start, end });
    }
    start = end;
  }

  const found: Span[] = [];
  for (const term of terms) {
    let at = folded.indexOf(term);
    for (; at >= 0; at = folded.indexOf(term, at + term.length)) {
      const [first, last] = [origins[at], origins[at + term.length - 1]];
      if (first && last) {
        found.push({ start: first.start, end: last.end });
      }
    }
  }
  return joined(found);
}

function joined(spans: Span[]): Span[] {
  const apart: Span[] = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = apart.at(-1);
    if (last && span.start <= last.end) {
      last.end = Math.max(last.end, span.end);
    } else {
      apart.push(span);
    }
  }
  return apart;
}
