import { z } from 'zod';
import type { Analysis } from '../../../domain/documents';
import { MAX_LIST_ITEMS } from '../../../domain/limits';
import { THEMES, type Theme } from '../../../domain/themes';
import { ask, interviewOf, type Interview } from './ask';
import type { Models } from './models';
import { distinctLines, filledLine } from './modelText';
import { passagesOf } from './passages';
import { ANALYSIS_PROMPT } from './prompts/analysis';
import { ModelFailure } from './tries';

export type Feedback = Pick<
  Analysis,
  'summary' | 'keyMoments' | 'weakSpots' | 'strengths' | 'followUps'
>;

export interface AnalysisMaterial {
  interview: Interview;
  passages: { number: number; text: string }[];
}

const lettersOf = (label: string) => label.toLowerCase().replace(/\P{L}/gu, '');

const themeFor = (label: string): Theme =>
  THEMES.find(theme => lettersOf(theme) === lettersOf(label)) ?? 'other';

const firstFew = <T>(items: T[]): T[] => items.slice(0, MAX_LIST_ITEMS);

// Models write in this order, so the evidence comes before the verdict.
const point = z.object({
  passage: z.number(),
  theme: z.string().transform(themeFor).pipe(z.enum(THEMES)),
  detail: filledLine,
});

const shape = z.object({
  keyMoments: distinctLines.overwrite(firstFew),
  strengths: z.array(point).overwrite(firstFew),
  weakSpots: z
    .array(point.extend({ nextTime: filledLine }))
    .overwrite(firstFew),
  followUps: distinctLines.overwrite(firstFew),
  summary: filledLine,
});

export function analyse(
  models: Models,
  transcript: string,
  details: Interview,
): Promise<Feedback> {
  const passages = passagesOf(transcript);
  const material: AnalysisMaterial = {
    interview: interviewOf(details),
    passages: passages.map((text, index) => ({ number: index + 1, text })),
  };

  function quoted<P extends { passage: number }>({ passage, ...rest }: P) {
    const quote = passages[passage - 1];
    if (quote === undefined) {
      throw new ModelFailure('a passage number that does not exist');
    }
    return { ...rest, quote };
  }

  return ask(
    models,
    { task: 'analysis', instructions: ANALYSIS_PROMPT, material, shape },
    answer => ({
      ...answer,
      strengths: answer.strengths.map(quoted),
      weakSpots: answer.weakSpots.map(quoted),
    }),
  );
}
