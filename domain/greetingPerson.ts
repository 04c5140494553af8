import {
  ALSO_NAMES,
  ALSO_SURNAMES,
  FULL_TITLES,
  GIVEN_NAME_TITLES,
  GROUPS,
  JOBS,
  LEAD_INS,
  OTHER_NON_NAMES,
  SHORT_TITLES,
  SURNAME_PARTICLES,
  TWO_LETTER_SURNAMES,
} from './greetingWords';

export interface Person {
  title?: string;
  names: string[];
}

// Kana, Han and Hangul. The family name comes first, and the given name alone
// would be too familiar.
const EAST_ASIAN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
// Latin, Greek and Cyrillic. Georgian has capitals, but never uses them in names.
const USES_CAPITALS = /^[A-\u052f\u1e00-\u1fff]/;
/** "A.J.", "TJ" and "aj", which people go by. */
const PAIRED_INITIALS =
  /^(?:(?:[^.]\.){2,}|[^.]\.[^.]|[b-df-hj-np-tv-xz]{2}|[a-z]j)$/i;

const keyOf = (word: string) => word.toLowerCase().replace(/[.'’]/g, '');

const among =
  (...lists: Set<string>[]) =>
  (word = '') =>
    lists.some(list => list.has(keyOf(word)));

const orPlural =
  (isListed: (word: string) => boolean) =>
  (word = '') =>
    isListed(word) || (word.length > 4 && isListed(word.replace(/s$/i, '')));

export const isParticle = among(SURNAME_PARTICLES);
const isTitle = among(SHORT_TITLES, FULL_TITLES, GIVEN_NAME_TITLES);
const isJobOrGroup = orPlural(among(JOBS, GROUPS));
export const mayPrecedeName = orPlural(among(JOBS, LEAD_INS));
const isNonName = orPlural(among(JOBS, GROUPS, LEAD_INS, OTHER_NON_NAMES));

const isInitial = (word: string) =>
  keyOf(word).length === 1 && !EAST_ASIAN.test(word);

export const isInCapitals = (word: string): boolean =>
  word === word.toUpperCase() && word !== word.toLowerCase();

export const wordsIn = (text: string): string[] =>
  (text.match(/\p{L}[\p{L}\p{M}\u200c\u200d.'’·・-]*/gu) ?? []).map(word =>
    word.replace(/['’-]+$/, ''),
  );

function leading(words: string[], test: (word: string) => boolean): string[] {
  const end = words.findIndex(word => !test(word));
  return end === -1 ? words : words.slice(0, end);
}

function personAtStart(words: string[]): Person | null {
  const titles = leading(words, isTitle);
  const rest = words.slice(titles.length);
  const names = leading(rest, word => !isNonName(word) && !isTitle(word));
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
  const isRole =
    !title &&
    names.length < 3 &&
    isJobOrGroup(next) &&
    keyOf(afterNext ?? '') !== 'of';
  return isRole ? null : { title, names: isSurname ? [...names, next] : names };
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
    .replace(/[^-]+/g, capitalised)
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
  if (later.length === 0) {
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
  const name = EAST_ASIAN.test(names[0] ?? '')
    ? names.filter(word => EAST_ASIAN.test(word)).join(' ')
    : nameOf(givenNameFirst(names));
  if (!title) {
    return name;
  }
  const stop = among(SHORT_TITLES)(title) ? '.' : '';
  return `${capitalised(keyOf(title))}${stop} ${name}`.trim();
}
