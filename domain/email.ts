import type { FollowUpEmail } from './documents';
import { greetingName } from './greeting';
import { MAX_LENGTH } from './limits';
import { cleanLine } from './text';

export interface Names {
  interviewerName: string | null;
  displayName: string | null;
}

type Body = Pick<FollowUpEmail, 'body' | 'drafted'>;

export const ENGLISH_SALUTATION = 'Hi';

export function greetingLine(salutation: string, typed: string | null): string {
  const names = greetingName(typed);
  // A panel's "and" is English, whereas commas suit any language.
  return salutation === ENGLISH_SALUTATION
    ? `${salutation} ${names},`
    : `${salutation} ${names.replace(' and ', ', ')},`;
}

/** Also true of a placeholder that has lost one of its brackets. */
export const hasPlaceholder = ({
  subject,
  body,
}: Pick<FollowUpEmail, 'subject' | 'body'>): boolean =>
  /\[ *interviewer|interviewer *\]/i.test(`${subject}\n${body}`);

const firstLine = (text: string) => text.replace(/\r?\n[^]*/, '');

/** An overlong body could not be saved. */
const ifItFits = (changed: string, original: string) =>
  changed.length <= MAX_LENGTH.body ? changed : original;

/** The body greeting `to`, unless the user has written a greeting of their own. */
export function regreet(
  { body, drafted }: Body,
  { from, to }: { from: string | null; to: string | null },
): string {
  const line = firstLine(body);
  if (
    line !== firstLine(drafted.body) &&
    line !== greetingLine(drafted.salutation, from)
  ) {
    return body;
  }
  const rest = body.slice(line.length);
  return ifItFits(greetingLine(drafted.salutation, to) + rest, body);
}

/** The body with the user's name, if it still ends on the bare sign-off. */
export function signed(
  { body, drafted }: Body,
  displayName: string | null,
): string {
  const name = cleanLine(displayName ?? '');
  const text = body.trimEnd();
  return name && text.endsWith(`\n${drafted.signOff}`)
    ? ifItFits(`${text}\n${name}`, body)
    : body;
}

/** Whether a redraft would lose anything that the user wrote. */
export function isEdited(
  { subject, body, drafted }: Body & Pick<FollowUpEmail, 'subject'>,
  { interviewerName, displayName }: Names,
): boolean {
  const regreeted = regreet(
    { body: drafted.body, drafted },
    { from: null, to: interviewerName },
  );
  const untouched = [drafted.body, regreeted].flatMap(text => [
    text,
    signed({ body: text, drafted }, displayName),
  ]);
  return subject !== drafted.subject || !untouched.includes(body);
}
