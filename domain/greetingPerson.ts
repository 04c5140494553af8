import {
  ALSO_NAMES,
  ALSO_SURNAMES,
  FAMILY_NAMES_SAID_FIRST,
  FULL_TITLES,
  GIVEN_NAME_TITLES,
  GROUPS,
  JOBS,
  LEAD_INS,
  LINKING_WORDS,
  OTHER_NON_NAMES,
  SHORT_TITLES,
  SUFFIXES,
  SURNAME_PARTICLES,
  TWO_LETTER_SURNAMES,
} from './greetingWords';

export interface Person {
  title?: string;
  names: string[];
  /** "Sam Marketing" and "Platform Engineering" cannot be told apart. */
  mayBeRole?: boolean;
}

// Kana, Han and Hangul. The family name comes first, and the given name alone
// would be too familiar.
export const isEastAsian = (word = ''): boolean =>
  /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/.test(word);

const WORD = /\p{L}[\p{L}\p{M}\u200c\u200d.'’·・-]*/gu;
// Latin, Greek and Cyrillic. Georgian has capitals, but never uses them in names.
const USES_CAPITALS = /^[A-\u052f\u1e00-\u1fff]/;
/** "A.J.", "TJ" and "aj", which people go by. */
const PAIRED_INITIALS =
  /^(?:(?:[^.]\.){2,}|[^.]\.[^.]|[b-df-hj-np-tv-xz]{2}|[a-z]j)$/i;

/** "Kim Min-jun", unlike "Kim Porter". */
const KOREAN_NAME = /^(?:kim|lee|jung|kang|cho) \w{2,5}-\w{2,5}$/i;

const keyOf = (word: string) => word.toLowerCase().replace(/[.'’]/g, '');

const among =
  (...lists: Set<string>[]) =>
  (word = '') =>
    lists.some(list => list.has(keyOf(word)));

const orPlural =
  (...lists: Set<string>[]) =>
  (word = '') =>
    [word, word.replace(/(.{4})s$/i, '$1')].some(among(...lists));

export const isParticle = among(SURNAME_PARTICLES);
const isTitle = among(SHORT_TITLES, FULL_TITLES, GIVEN_NAME_TITLES);
const isJobOrGroup = (word: string) =>
  orPlural(JOBS)(word) || among(GROUPS)(word);
export const mayPrecedeName = orPlural(JOBS, LEAD_INS);

// What would be a suffix later on is initials at the start: "J.R. Smith".
const isName = (word: string, position: number) =>
  word !== 'a' &&
  !isTitle(word) &&
  !mayPrecedeName(word) &&
  !among(GROUPS, LINKING_WORDS, OTHER_NON_NAMES)(word) &&
  !(position > 0 && among(SUFFIXES)(word));

/** "Md." stands for Muhammad, and nobody is called by it. */
const isInitial = (word: string) =>
  /^(?:.|Md)\.?$/.test(word) && !isEastAsian(word);

export const isInCapitals = (word: string): boolean =>
  word === word.toUpperCase() && word !== word.toLowerCase();

function leading(
  words: string[],
  test: (word: string, position: number) => boolean,
): string[] {
  const end = words.findIndex((word, position) => !test(word, position));
  return end === -1 ? words : words.slice(0, end);
}

/** Without the "Jr." or "PhD" at the end. */
export function wordsIn(text: string): string[] {
  const words = text.match(WORD) ?? [];
  const suffixes = leading([...words].reverse(), among(SUFFIXES));
  return words
    .slice(0, words.length - suffixes.length)
    .map(word => word.replace(/['’-]+$/, ''));
}

function personAtStart(words: string[]): Person | null {
  const titles = leading(words, isTitle);
  const rest = words.slice(titles.length);
  const names = leading(rest, isName);
  const [next, afterNext] = rest.slice(names.length);
  const [title] = titles;

  if (next === undefined) {
    const isBlank = names.every(isInitial) || keyOf(names.join('')) === 'na';
    return title || !isBlank ? { title, names } : null;
  }
  const isSurname = among(ALSO_SURNAMES, FULL_TITLES)(next) && !afterNext;
  if (names.every(among(ALSO_NAMES)) && !(title && isSurname)) {
    return null;
  }
  if (isSurname) {
    return { title, names: [...names, next] };
  }
  const mayBeRole = !title && !among(LINKING_WORDS)(next);
  const isRole =
    mayBeRole &&
    names.length < 3 &&
    isJobOrGroup(next) &&
    keyOf(afterNext ?? '') !== 'of';
  return isRole ? null : { title, names, mayBeRole };
}

/** Finds the name in "Dr Sam Ortiz PhD", "Sam from HR" or "the recruiter Sam". */
export function personIn(words: string[]): Person | null {
  for (const [start, word] of words.entries()) {
    const mayStart =
      start === 0 || isTitle(word) || mayPrecedeName(words[start - 1]);
    const person = mayStart && personAtStart(words.slice(start));
    if (person) {
      return person;
    }
  }
  return null;
}

const isPairedInitials = (word: string) =>
  PAIRED_INITIALS.test(word) && !among(TWO_LETTER_SURNAMES)(word);

const capitalised = (word: string) =>
  word.charAt(0).toUpperCase() + word.slice(1).replace(/İ/g, 'i').toLowerCase();

/** Mends "sam" and "SAM", and trusts "DeShawn". */
function wellCased(typed: string): string {
  if (isInitial(typed) || isPairedInitials(typed)) {
    return typed.toUpperCase();
  }
  const word = typed.replace(/\.+$/, '');
  if (!USES_CAPITALS.test(word) || /^\p{Lu}\p{Ll}/u.test(word)) {
    return word;
  }
  return word
    .replace(/[^.-]+/g, capitalised)
    .replace(
      /\b(Mc|[OD]['’])(.)/g,
      (_, prefix: string, letter: string) => prefix + letter.toUpperCase(),
    )
    .replace(/-San$/, '-san');
}

/** Directories mark a surname that comes first with capitals: "DUPONT Marie". */
function givenNameFirst(names: string[]): string[] {
  const surname = leading(
    names,
    word => isInCapitals(word) && !isInitial(word) && !isPairedInitials(word),
  );
  return [...names.slice(surname.length), ...surname];
}

function surnameOf(names: string[]): string {
  const [last = '', ...earlier] = [...names].reverse();
  const particles = leading(earlier, isParticle)
    .reverse()
    .map(word => (isInCapitals(word) ? word.toLowerCase() : word));
  return [...particles, wellCased(last)].join(' ');
}

function givenNameOf(names: string[]): string {
  const [given = '', ...later] = names.slice(leading(names, isInitial).length);
  const isFamilyNameFirst =
    among(FAMILY_NAMES_SAID_FIRST)(given) || KOREAN_NAME.test(names.join(' '));
  if (later.length === 0 || isFamilyNameFirst) {
    return names.map(wellCased).join(' ');
  }
  // "van der Berg" is a surname alone, whereas "Al Smith" and "Van Tran" are not.
  return later.length > 1 && names.slice(0, -1).every(isParticle)
    ? surnameOf(names)
    : wellCased(given);
}

export function formOfAddress({ title, names }: Person): string {
  const nameOf =
    title && !among(GIVEN_NAME_TITLES)(title) ? surnameOf : givenNameOf;
  const name = isEastAsian(names[0])
    ? names.filter(isEastAsian).join(' ')
    : nameOf(givenNameFirst(names));
  if (!title) {
    return name;
  }
  const stop = among(SHORT_TITLES)(title) ? '.' : '';
  return `${capitalised(keyOf(title))}${stop} ${name}`.trim();
}
