import {
  formOfAddress,
  isEastAsian,
  isInCapitals,
  isParticle,
  mayPrecedeName,
  personIn,
  wordsIn,
  type Person,
} from './greetingPerson';
import { cleanLine } from './text';

const PLACEHOLDER = '[Interviewer]';

const ADDRESS =
  /<?(?:mailto:)?([^\s<>(),;:@]+)@[^\s<>(),;.]+\.[^\s<>(),;]+>?/gi;
const QUOTED_SENDER = /"([^"]*)" ?</g;
const CLUTTER = /(?:https?:\/\/|www\.|linkedin\.com)\S*| et al\b/gi;
const PRONOUNS =
  /\b(?:she|he|they|ze|xe)(?: ?\/ ?(?:she|he|they|hers?|him|his|them|theirs?|[hz]ir|xem)\b)+/gi;
const ASIDE = /[([{【][^)\]}】]*[)\]}】]?|["“«][^"”»]*["”»]/g;
const ASIDE_MARK = '()';
/** As in "Dr.Nwosu" and "sam.ortiz", but not "A.J." or "M.Sc.". */
const TIGHT_FULL_STOP = /[^\s.]{2}\.(?=[^\s.,]{2})/g;
const CONJUNCTION = /[&+/、]| (?:[Aa]nd|AND|und|et|y|и) /;
const LABEL_BREAK = / -|- |[–—|:•@]| · /;
/** The first of two surnames, as in "García Ruiz, Ana". */
const SPANISH_SURNAME =
  /^(?:.{3,}ez|garc[ií]a|d[ií]az|ruiz|ortiz|moreno|torres)$/i;

/** What stands between two commas or conjunctions. */
interface Entry {
  person: Person | null;
  /** Nothing marks it as a whole person: no title, role or script. */
  isBare: boolean;
  /** It ends in words that may run on: "Head of Trust" before "& Safety". */
  runsOn: boolean;
}

function entryIn(text: string): Entry {
  const words = wordsIn(text);
  const person =
    text
      .split(LABEL_BREAK)
      .map(part => personIn(wordsIn(part)))
      .find(Boolean) ?? null;
  const last = words[words.length - 1];
  const endsInName = last === person?.names[person.names.length - 1];
  return {
    person,
    isBare:
      endsInName &&
      !person?.title &&
      !isEastAsian(last) &&
      !text.includes(ASIDE_MARK),
    runsOn: !endsInName && !mayPrecedeName(last),
  };
}

const isLoneWord = ({ person, isBare }: Entry) =>
  isBare && person?.names.length === 1;

function isSurnameAlone({ person, isBare }: Entry): boolean {
  const [first, ...others] = person?.names ?? [];
  return (
    isBare &&
    first !== undefined &&
    (others.length === 0 || isParticle(first) || SPANISH_SURNAME.test(first))
  );
}

/** Reads "Ortiz, Sam" and "Nwosu, Dr. Amara, MD". */
function surnameFirst([first, second, ...others]: Entry[]): Person | null {
  if (
    !first?.person ||
    !second?.person ||
    second.person.mayBeRole ||
    !isSurnameAlone(first) ||
    others.some(entry => entry.person)
  ) {
    return null;
  }
  const { title, names } = second.person;
  return { title, names: [...names, ...first.person.names] };
}

/** As in "Sam Ortiz, CCRN", but not "PRIYA, TOM". */
function isDegree({ names }: Person, holder?: Person | null): boolean {
  const fullName = holder?.names ?? [];
  return (
    names.every(isInCapitals) &&
    fullName.length > 1 &&
    !fullName.every(isInCapitals)
  );
}

function listed(groups: Entry[][]): Person[] {
  const entries = groups.flat();
  const named = entries.filter(entry => entry.person);
  const isList = groups.length > 1 || named.length > 2;

  // A lone word after a name is as often a degree or an employer as a colleague.
  function isColleague(entry: Entry, person: Person): boolean {
    if (!isLoneWord(entry)) {
      return !person.mayBeRole;
    }
    const previous = entries[entries.indexOf(entry) - 1];
    const opening = groups.find(group => group.includes(entry))?.[0];
    return isList && !previous?.runsOn && !isDegree(person, opening?.person);
  }

  const people = named.flatMap((entry, position) =>
    entry.person && (position === 0 || isColleague(entry, entry.person))
      ? entry.person
      : [],
  );
  // A title with no name stands only in "Mr and Mrs Smith".
  return people.filter(
    (person, position) =>
      person.names.length > 0 || people[position + 1]?.title,
  );
}

function peopleIn(text: string): Person[] {
  return text
    .replace(TIGHT_FULL_STOP, '$& ')
    .split(/;[ ,]*/)
    .flatMap(part => {
      const groups = part
        .split(CONJUNCTION)
        .map(group => group.split(/[,،]/).map(entryIn));
      const inverted = groups.flatMap(group => surnameFirst(group) ?? []);
      return inverted.length === groups.length ? inverted : listed(groups);
    });
}

/** Only "sam.ortiz@" shows where the given name ends. "sortiz@" does not. */
const namesInAddresses = (field: string): string[] =>
  [...field.matchAll(ADDRESS)]
    .map(([, mailbox = '']) => mailbox.replace(/\+.*/, ''))
    .filter(mailbox => /^[^._]{2,}[._]\D/.test(mailbox));

/** The places where a name may be, the likeliest first. */
function readingsOf(typed: string): string[] {
  const field = cleanLine(typed.normalize('NFKC')).replace(PRONOUNS, '');
  const text = field
    .replace(QUOTED_SENDER, '$1 <')
    .replace(ADDRESS, ';')
    .replace(CLUTTER, '');
  return [
    text.replace(ASIDE, ASIDE_MARK),
    (text.match(ASIDE) ?? []).join(';'),
    namesInAddresses(field).join(';'),
  ];
}

/**
 * What follows "Hi", from whatever was typed as the interviewer's name. Where
 * that holds no name it is the placeholder, which the user has to replace.
 */
export function greetingName(typed: string | null): string {
  const people = readingsOf(typed ?? '')
    .map(peopleIn)
    .find(found => found.length > 0);
  const names = people?.map(formOfAddress) ?? [];
  const last = names.pop() ?? PLACEHOLDER;
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}
