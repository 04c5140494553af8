import type { AnalysisMaterial } from '../../functions/src/analysis/feedback';
import type { PatternCounts } from '../../functions/src/analysis/patternSummary';
import { STRONG_CUES, WEAK_CUES } from './cues';
import { daysIn, listOf, promisesIn, topicsIn } from './phrases';

function pointsIn<Rule extends { cue: RegExp }>(
  passages: AnalysisMaterial['passages'],
  rules: Rule[],
) {
  return rules.flatMap(({ cue, ...point }) => {
    const passage = passages.find(({ text }) => cue.test(text));
    return passage ? [{ ...point, passage: passage.number }] : [];
  });
}

function followUpsIn(transcript: string): string[] {
  const promises = promisesIn(transcript);
  const otherDays = daysIn(transcript).filter(
    day => !promises.some(promise => promise.includes(day)),
  );
  return [
    ...promises.map(promise => promise.replace(/^./, c => c.toUpperCase())),
    ...otherDays.slice(-1).map(day => `Be ready for the next step: ${day}`),
  ];
}

const mainThemes = (points: { theme: string }[]) =>
  listOf(points.slice(0, 2).map(point => point.theme));

const toReader = (text: string) => text.replace(/\bmy\b/g, 'your');

export function feedbackFrom({ interview, passages }: AnalysisMaterial) {
  const transcript = passages.map(({ text }) => text).join(' ');
  const strengths = pointsIn(passages, STRONG_CUES);
  const weakSpots = pointsIn(passages, WEAK_CUES);
  const topics = topicsIn(transcript).map(
    topic => `You talked about ${toReader(topic)}.`,
  );
  const turningPoints = [...strengths.slice(0, 1), ...weakSpots.slice(0, 1)];
  return {
    summary: [
      `You interviewed for the ${interview.roleTitle} role at ${interview.company}.`,
      strengths.length > 0 && `You did best on ${mainThemes(strengths)}.`,
      weakSpots.length > 0
        ? `Before the next one, work on ${mainThemes(weakSpots)}.`
        : 'No clear weak spot stood out.',
    ]
      .filter(Boolean)
      .join(' '),
    keyMoments:
      topics.length > 0 ? topics : turningPoints.map(point => point.detail),
    strengths,
    weakSpots,
    followUps: followUpsIn(transcript).map(toReader),
  };
}

export function patternSummaryFrom({
  basedOnCount,
  weakThemes: [weak],
  strengthThemes: [strong],
}: PatternCounts) {
  return {
    summary: [
      strong &&
        `Your steadiest strength is ${strong.theme}, in ${strong.count} of ${basedOnCount} interviews.`,
      weak
        ? `The thing to practise is ${weak.theme}, which came up in ${weak.count} of ${basedOnCount}.`
        : 'No weak spot has come up twice.',
      WEAK_CUES.find(({ theme }) => theme === weak?.theme)?.nextTime,
    ]
      .filter(Boolean)
      .join(' '),
  };
}
