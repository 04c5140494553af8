import {
  BARGAINING_WORDS,
  BUSINESS_WORDS,
  HARMLESS_PHRASES,
  SENSITIVE_PHRASES,
  SENSITIVE_STEMS,
  SUMS_OF_MONEY,
} from './payAndOfferTerms';
import { fold } from './words';

const anywhere = (patterns: string[]) => new RegExp(patterns.join('|'), 'u');

// Only Latin letters extend a word: Chinese speakers say "offer" with no space.
const asWords = (patterns: string[], flags = 'u') =>
  new RegExp(
    `(?<!\\p{sc=Latin})(?:${patterns.join('|')})(?!\\p{sc=Latin})`,
    flags,
  );

const HARMLESS = asWords(HARMLESS_PHRASES, 'gu');
const SENSITIVE = [asWords(SENSITIVE_PHRASES), anywhere(SENSITIVE_STEMS)];
const MONEY = anywhere(SUMS_OF_MONEY);
const BUSINESS = asWords(BUSINESS_WORDS);
const BARGAINING = asWords(BARGAINING_WORDS);

/**
 * A doubtful word counts unless its use is known to be harmless: a dropped
 * point makes the email plainer, and a leaked one can cost the job.
 */
export function isAboutPayOrOffers(point: string): boolean {
  const text = fold(point)
    .replace(/[\s\p{Pd}]+/gu, ' ')
    .replace(HARMLESS, '_');
  return (
    SENSITIVE.some(terms => terms.test(text)) ||
    (MONEY.test(text) && (BARGAINING.test(text) || !BUSINESS.test(text)))
  );
}
