import { z } from 'zod';
import { MAX_LENGTH, SIGN_IN_CODE } from './limits';
import { cleanLine } from './text';

/** Schemas give these as their messages, and the app turns them into words. */
export type InputProblem =
  'required' | 'tooLong' | 'notAnAddress' | 'notADate' | 'notACode';

const problem = (name: InputProblem) => ({ error: name });

const shortLine = z
  .string()
  .overwrite(cleanLine)
  .max(MAX_LENGTH.name, problem('tooLong'));

export const nameSchema = shortLine.min(1, problem('required'));

/** Also takes "Sam Ortiz <sam@example.com>" and "mailto:…", as mail apps copy them. */
function bareAddress(typed: string): string {
  const line = cleanLine(typed.normalize('NFKC')).replace(/[.,;]$/, '');
  const address = /^[^<>]*<([^<>]*)>$/.exec(line)?.[1] ?? line;
  return address
    .replace(/^mailto:/i, '')
    .trim()
    .toLowerCase();
}

const ADDRESS =
  /^[\p{L}\p{M}\p{N}_'&+=%-]+(\.[\p{L}\p{M}\p{N}_'&+=%-]+)*@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const emailAddressSchema = z
  .string()
  .overwrite(bareAddress)
  .min(1, problem('required'))
  .max(MAX_LENGTH.emailAddress, problem('notAnAddress'))
  .regex(ADDRESS, problem('notAnAddress'));

export const digitsOf = (typed: string): string =>
  typed.normalize('NFKC').replace(/\D/g, '');

export const signInCodeSchema = z
  .string()
  .overwrite(digitsOf)
  .length(SIGN_IN_CODE.digits, problem('notACode'));

const nullIfBlank = (schema: z.ZodString) =>
  z
    .string()
    .nullish()
    .transform(typed => (typed && cleanLine(typed) ? typed : null))
    .pipe(schema.nullable());

export const STAGES = [
  'screening',
  'technical',
  'onsite',
  'final',
  'other',
] as const;
export type Stage = (typeof STAGES)[number];

export const detailsSchema = z.object({
  company: nameSchema,
  roleTitle: nameSchema,
  interviewerName: nullIfBlank(shortLine),
  interviewerEmail: nullIfBlank(emailAddressSchema),
  /** A calendar day, never an instant, so that no time zone can move it. */
  interviewDate: z.iso.date(problem('notADate')),
  stage: z.enum(STAGES),
});
export type Details = z.output<typeof detailsSchema>;
export type TypedDetails = z.input<typeof detailsSchema>;
