import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { detailsSchema } from '../../domain/inputs';
import { THEMES } from '../../domain/themes';

const themes = z.array(z.enum(THEMES));
const keywords = z.array(z.string().trim().min(1));

const caseSchema = detailsSchema
  .pick({ company: true, roleTitle: true, interviewerName: true, stage: true })
  .extend({
    id: z.string(),
    transcript: z.string(),
    expect: z.object({
      outcome: z.enum(['ready', 'not_enough_speech']),
      greeting: z.string().trim().normalize(),
      weak: z.array(themes),
      strong: z.array(themes),
      notWeak: themes,
      notStrong: themes,
      followUps: z.array(keywords),
      emailMentions: keywords,
      emailNever: keywords,
    }),
  });
export type Case = z.output<typeof caseSchema>;

function readingAt<T>(place: string, read: () => T): T {
  try {
    return read();
  } catch (error) {
    const problem =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new Error(`${place}: ${problem}`);
  }
}

export function readCases(file = join(__dirname, 'cases.jsonl')): Case[] {
  const text = readingAt(file, () =>
    new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)),
  );
  if (!text.trim()) {
    throw new Error(`${file} holds no cases.`);
  }
  return text
    .split('\n')
    .flatMap((line, index) =>
      line.trim()
        ? readingAt(`${file}, line ${index + 1}`, () =>
            caseSchema.parse(JSON.parse(line)),
          )
        : [],
    );
}
