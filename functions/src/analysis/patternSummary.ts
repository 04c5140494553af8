import { z } from 'zod';
import type { PatternReport } from '../../../domain/documents';
import { ask } from './ask';
import type { Models } from './models';
import { filledLine } from './modelText';
import { PATTERN_SUMMARY_PROMPT } from './prompts/patternSummary';

export type PatternCounts = Pick<
  PatternReport,
  'basedOnCount' | 'weakThemes' | 'strengthThemes'
>;

export function summarisePatterns(
  models: Models,
  { basedOnCount, weakThemes, strengthThemes }: PatternCounts,
): Promise<string> {
  return ask(
    models,
    {
      task: 'pattern_summary',
      instructions: PATTERN_SUMMARY_PROMPT,
      material: { basedOnCount, weakThemes, strengthThemes },
      shape: z.object({ summary: filledLine }),
    },
    answer => answer.summary,
  );
}
