import { z } from 'zod';
import { ENGLISH_SALUTATION } from '../../../domain/email';
import { ask, interviewOf, type Interview } from './ask';
import { assembleEmail, paragraphsOf, type EmailDraft } from './assembleEmail';
import { languageName } from './language';
import type { Models } from './models';
import { filledLine, modelLine, modelText } from './modelText';
import { EMAIL_PROMPT, EMAIL_WORDS } from './prompts/email';
import { shareable, type TalkingPoints } from './talkingPoints';
import { tidyDraft } from './tidyDraft';
import { ModelFailure } from './tries';
import { foldedWords, locateWords } from './words';

interface EmailBrief extends TalkingPoints {
  details: Interview;
  /** The server's last draft. Never the user's edits, which may be candid. */
  previousBody?: string;
}

export interface EmailMaterial {
  interview: Interview;
  talkingPoints: string[];
  language: string | null;
  previousDraft: string[] | null;
}

/** Beyond these it is not a thank-you note at all. */
const USABLE_WORDS = { min: 25, max: 250 };

const shape = z.object({
  subject: filledLine,
  salutation: modelLine,
  paragraphs: z.array(modelText),
  signOff: modelText,
});

const distanceFrom = (range: typeof EMAIL_WORDS, words: number) =>
  Math.max(0, range.min - words, words - range.max);

const wordingOf = (paragraphs: string[]) =>
  paragraphs.flatMap(foldedWords).join(' ');

function newDraft(answer: EmailDraft, material: EmailMaterial): EmailDraft {
  const { interview, language, previousDraft } = material;
  const salutation = language?.startsWith('English')
    ? ENGLISH_SALUTATION
    : answer.salutation;
  const draft = tidyDraft({ ...answer, salutation }, interview);
  if (
    previousDraft &&
    wordingOf(previousDraft) === wordingOf(draft.paragraphs)
  ) {
    throw new ModelFailure('the same wording as the previous draft');
  }
  return draft;
}

function lengthOf(draft: EmailDraft, { interviewerName }: Interview): number {
  const { body } = assembleEmail(draft, { interviewerName, displayName: null });
  return locateWords(body).length;
}

/**
 * A draft of the wrong length earns the second try. If that is no better, the
 * nearer one is kept: the user can trim an email, but not a failed debrief.
 */
export async function draftEmail(
  models: Models,
  { details, talkingPoints, language, previousBody }: EmailBrief,
): Promise<EmailDraft> {
  const material: EmailMaterial = {
    interview: interviewOf(details),
    talkingPoints: shareable(talkingPoints),
    language: languageName(language),
    previousDraft: previousBody ? paragraphsOf(previousBody) : null,
  };
  const nearMisses: { draft: EmailDraft; miss: number }[] = [];

  function accept(answer: EmailDraft): EmailDraft {
    const draft = newDraft(answer, material);
    const words = lengthOf(draft, details);
    const miss = distanceFrom(EMAIL_WORDS, words);
    if (miss === 0) {
      return draft;
    }
    if (distanceFrom(USABLE_WORDS, words) === 0) {
      nearMisses.push({ draft, miss });
    }
    throw new ModelFailure(`an email of ${words} words`);
  }

  try {
    return await ask(
      models,
      { task: 'email', instructions: EMAIL_PROMPT, material, shape },
      accept,
    );
  } catch (failure) {
    const [nearest] = nearMisses.toSorted((a, b) => a.miss - b.miss);
    if (!nearest) {
      throw failure;
    }
    return nearest.draft;
  }
}
