import type { FollowUpEmail } from '../../../domain/documents';
import { greetingLine, signed, type Names } from '../../../domain/email';
import { MAX_LENGTH } from '../../../domain/limits';
import { wellFormed } from '../../../domain/text';

/** An email with no names in it yet. */
export interface EmailDraft {
  subject: string;
  salutation: string;
  paragraphs: string[];
  signOff: string;
}

const BLANK_LINE = '\n\n';
const MAX_COURTESY_LENGTH = 120;
/** Leaves room for the greeting and the signature, whatever names they get later. */
const MAX_MESSAGE_LENGTH = MAX_LENGTH.body - 600;

const cut = (text: string, length: number): string =>
  text.length <= length
    ? text
    : `${wellFormed(text.slice(0, length - 1)).trimEnd()}…`;

export function assembleEmail(
  draft: EmailDraft,
  { interviewerName, displayName }: Names,
): FollowUpEmail['drafted'] {
  const subject = cut(draft.subject, MAX_LENGTH.subject);
  const salutation = cut(draft.salutation, MAX_COURTESY_LENGTH);
  const signOff = cut(draft.signOff, MAX_COURTESY_LENGTH);
  const body = [
    greetingLine(salutation, interviewerName),
    cut(draft.paragraphs.join(BLANK_LINE), MAX_MESSAGE_LENGTH),
    signOff,
  ].join(BLANK_LINE);
  const drafted = { subject, body, salutation, signOff };
  return { ...drafted, body: signed({ body, drafted }, displayName) };
}

/** What the model wrote of an assembled body. */
export const paragraphsOf = (body: string): string[] =>
  body.split(BLANK_LINE).slice(1, -1);
