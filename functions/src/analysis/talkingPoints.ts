import { z } from 'zod';
import type { FollowUpEmail } from '../../../domain/documents';
import { MAX_LENGTH, MAX_TALKING_POINTS } from '../../../domain/limits';
import { ask, interviewOf, type Interview } from './ask';
import { languageTag } from './language';
import type { Models } from './models';
import { distinctLines } from './modelText';
import { isAboutPayOrOffers } from './payAndOffers';
import { TALKING_POINTS_PROMPT } from './prompts/talkingPoints';

/** All that passes from the transcript to the email's writer. */
export type TalkingPoints = Pick<FollowUpEmail, 'talkingPoints' | 'language'>;

export interface TalkingPointsMaterial {
  interview: Interview;
  transcript: string;
}

// An overlong point is dropped whole: it is likely a stretch of the transcript.
const isShareable = (point: string) =>
  point.length <= MAX_LENGTH.talkingPoint && !isAboutPayOrOffers(point);

export const shareable = (points: string[]): string[] =>
  points.filter(isShareable).slice(0, MAX_TALKING_POINTS);

const shape = z.object({ language: z.string(), talkingPoints: distinctLines });

export function pickTalkingPoints(
  models: Models,
  transcript: string,
  details: Interview,
): Promise<TalkingPoints> {
  const material: TalkingPointsMaterial = {
    interview: interviewOf(details),
    transcript,
  };
  return ask(
    models,
    {
      task: 'talking_points',
      instructions: TALKING_POINTS_PROMPT,
      material,
      shape,
    },
    answer => ({
      talkingPoints: shareable(answer.talkingPoints),
      language: languageTag(answer.language),
    }),
  );
}
