import { z } from 'zod';
import { cleanLine } from '../../../domain/text';

const TAG = '(?:think|thinking|thought|reasoning)';
// Some chat templates supply the opening tag themselves, and an answer that
// was cut short lacks the closing one.
const REASONING = [
  new RegExp(`<${TAG}>.*?</${TAG}>`, 'gis'),
  new RegExp(`^.*</${TAG}>`, 'is'),
  new RegExp(`<${TAG}>.*$`, 'is'),
];
const FENCE = /```(?:json\b|\w+(?=\r?\n))?/gi;

// A model that is held to a schema can only refuse inside one of its fields.
const REFUSAL =
  /^(?:(?:i['’]m |i am )?sorry[,.]? (?:but )?)?i(?: can['’]t| cannot| won['’]t|(?:['’]m| am) (?:unable|not able) to) (?:help with|assist|comply|provide|analy[sz]e|fulfil)/i;

export const withoutScaffolding = (text: string): string =>
  [...REASONING, FENCE].reduce((rest, part) => rest.replace(part, ''), text);

// Limits here are refinements and overwrites, which stay out of the JSON
// schema: some servers refuse its length and count keywords.

export const modelText = z.string().overwrite(withoutScaffolding);

export const modelLine = modelText.overwrite(cleanLine);

export const filledLine = modelLine.refine(
  line => /\p{L}/u.test(line) && !REFUSAL.test(line),
);

export const distinctLines = z
  .array(modelLine)
  .overwrite(lines => [...new Set(lines)].filter(Boolean));
