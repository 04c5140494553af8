import { ENGLISH_SALUTATION } from '../../../domain/email';
import { cleanLine } from '../../../domain/text';
import type { Interview } from './ask';
import type { EmailDraft } from './assembleEmail';
import { ModelFailure } from './tries';
import { fold, foldedWords, locateWords } from './words';

const BRACKETED = /\[[^\]]+\]|\{[^}]+\}/g;
const GREETING_CLAUSE = /^[^,:!，、]{0,60}(?:[,:!，、]\s*|$)/;
const MAX_COURTESY_WORDS = 6;

const isShort = (line: string) =>
  locateWords(line).length <= MAX_COURTESY_WORDS;

const opensWith = (line: string, phrase: string) =>
  `${foldedWords(line).join(' ')} `.startsWith(
    `${foldedWords(phrase).join(' ')} `,
  );

function bareSalutation(salutation: string, typedName: string | null): string {
  const names = foldedWords(typedName ?? '');
  const firstName = locateWords(salutation)
    .slice(1)
    .find(word => names.includes(fold(word.text)));
  return salutation
    .slice(0, firstName?.start)
    .replace(/^¡|[,:![{，、！].*$/g, '')
    .trim();
}

const bareSignOff = (signOff: string): string =>
  cleanLine(signOff.trim().replace(/(?:[\n[{]|(?<=,) \p{Lu}).*$/su, ''));

function withoutGreeting(lines: string[], salutation: string): string[] {
  const [first = '', ...others] = lines;
  if (first.endsWith(',')) {
    return others;
  }
  const greetings = [salutation, ENGLISH_SALUTATION, 'Hello', 'Dear'];
  if (!greetings.some(greeting => opensWith(first, greeting))) {
    return lines;
  }
  const rest = first
    .replace(GREETING_CLAUSE, '')
    .replace(/^\p{Ll}/u, letter => letter.toUpperCase());
  return rest ? [rest, ...others] : others;
}

function withoutSignature(lines: string[], signOff: string): string[] {
  const start = lines.findIndex(
    (line, position) =>
      (line.endsWith(',') || opensWith(line, signOff)) &&
      lines.slice(position).every(isShort),
  );
  return start === -1 ? lines : lines.slice(0, start);
}

/** Brackets that the user typed, as in "Analyst [Remote]", are no gap. */
function hasGapToFill(text: string, { company, roleTitle }: Interview) {
  const typed = fold(`${company} ${roleTitle}`);
  return text.match(BRACKETED)?.some(part => !typed.includes(fold(part)));
}

/** Models greet and sign even when told not to, with names that they made up. */
export function tidyDraft(
  answer: EmailDraft,
  interview: Interview,
): EmailDraft {
  const subject = answer.subject.replace(/^subject: (?=.)/i, '');
  const salutation = bareSalutation(
    answer.salutation,
    interview.interviewerName,
  );
  const signOff = bareSignOff(answer.signOff);
  if (!salutation || !signOff) {
    throw new ModelFailure('no salutation or no sign-off');
  }

  const lines = answer.paragraphs
    .flatMap(paragraph => paragraph.split('\n'))
    .map(cleanLine)
    .filter(Boolean);
  const paragraphs = withoutSignature(
    withoutGreeting(lines, salutation),
    signOff,
  );
  if ([subject, ...paragraphs].some(text => hasGapToFill(text, interview))) {
    throw new ModelFailure('a gap in brackets, left for the user to fill');
  }
  return { subject, salutation, paragraphs, signOff };
}
