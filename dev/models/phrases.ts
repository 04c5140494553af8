// The length is bounded because a recogniser may give no punctuation at all.
const PHRASE = String.raw`((?: (?!(?:and|but|so|um|uh|which|because|then|i|she|he|was)\b)[\p{L}\d'-]+){2,12})`;

const TOPIC = new RegExp(
  `\\b(?:(?:talked|asked|asks|spoke|told)(?: me| her| him| them)?(?: all)? about|discussed|question was|showed me)${PHRASE}`,
  'giu',
);
const TASK =
  /\b(?:the|a) (?!good|great|big|whole|last|first)(?:[\p{L}-]{4,} ){1,2}(?:exercise|task|lesson|walkthrough|presentation|role play|case study)\b/giu;
const PROMISE = new RegExp(
  `\\b(?:(?:said|promised|told \\w+) i(?:'d| would|'ll| will)|promised to)${PHRASE}`,
  'giu',
);
const DAY =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|next week|the \d+(?:st|nd|rd|th))\b/gi;

const found = (pattern: RegExp) => (text: string) => [
  ...new Set(
    [...text.matchAll(pattern)].map(([whole, part = whole]) => part.trim()),
  ),
];

export const topicsIn = (text: string) => [
  ...found(TOPIC)(text),
  ...found(TASK)(text.toLowerCase()),
];
export const promisesIn = found(PROMISE);
export const daysIn = found(DAY);

export const listOf = (items: string[]): string =>
  new Intl.ListFormat('en-GB').format(items);
