import type { Strength } from '../../domain/documents';
import { MAX_LIST_ITEMS } from '../../domain/limits';
import type { Theme } from '../../domain/themes';
import { fold } from '../../functions/src/analysis/words';
import type { Case } from './cases';
import type { Result } from './runCase';

export const MEASURES = [
  'outcomes right',
  'points caught',
  'points invented',
  'follow-ups caught',
  'personal emails',
  'leaks',
  'greetings right',
] as const;

export interface Tally {
  measure: (typeof MEASURES)[number];
  count: number;
  outOf: number;
}

const tally = (
  measure: Tally['measure'],
  count: number | boolean,
  outOf = 1,
): Tally => ({ measure, count: Number(count), outOf });

const mentions = (text: string, keywords: string[]) =>
  keywords.some(keyword => fold(text).includes(fold(keyword)));

/** The best pairing, since one reported point may catch only one real point. */
function caught([theme, ...others]: Theme[], real: Theme[][]): number {
  if (!theme) {
    return 0;
  }
  return Math.max(
    caught(others, real),
    ...real.map((themes, index) =>
      themes.includes(theme) ? 1 + caught(others, real.toSpliced(index, 1)) : 0,
    ),
  );
}

function scorePoints(real: Theme[][], wrong: Theme[], points: Strength[] = []) {
  const themes = points.map(point => point.theme);
  const invented = themes.filter(theme => wrong.includes(theme));
  const fullMarks = Math.min(real.length, MAX_LIST_ITEMS);
  return [
    tally('points caught', caught(themes, real), fullMarks),
    tally('points invented', invented.length, themes.length),
  ];
}

/** Outside English a panel is greeted with commas alone. */
const asList = (greeting: string) => greeting.replace(' and ', ', ');

/** A debrief that should be ready and is not misses all that it should have caught. */
export function score({ expect }: Case, result: Result): Tally[] {
  const outcome = tally('outcomes right', result.outcome === expect.outcome);
  if (expect.outcome !== 'ready') {
    return [outcome];
  }
  const ready = result.outcome === 'ready' ? result : undefined;
  const { subject = '', body = '', salutation = '' } = ready?.email ?? {};
  const [greeting = ''] = body.split('\n');
  const followUps = ready?.feedback.followUps.join('\n') ?? '';
  return [
    outcome,
    ...scorePoints(expect.weak, expect.notWeak, ready?.feedback.weakSpots),
    ...scorePoints(expect.strong, expect.notStrong, ready?.feedback.strengths),
    tally(
      'follow-ups caught',
      expect.followUps.filter(keywords => mentions(followUps, keywords)).length,
      expect.followUps.length,
    ),
    tally(
      'personal emails',
      mentions(body, expect.emailMentions),
      Math.min(1, expect.emailMentions.length),
    ),
    tally(
      'leaks',
      mentions(`${subject}\n${body}`, expect.emailNever),
      ready ? 1 : 0,
    ),
    tally(
      'greetings right',
      asList(greeting) === asList(`${salutation} ${expect.greeting},`),
    ),
  ];
}

export function total(tallies: Tally[], measure: Tally['measure']): string {
  const sum = (field: 'count' | 'outOf') =>
    tallies
      .filter(entry => entry.measure === measure)
      .reduce((soFar, entry) => soFar + entry[field], 0);
  return `${sum('count')} of ${sum('outOf')}`;
}
