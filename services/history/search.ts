import { cleanLine } from '../../domain/text';
import { yieldToEventLoop, chunks } from '../timing';
import type { Entry } from './entry';
import { fold, spansOf } from './fold';

const INDEX_CHUNK = 100;
const SNIPPET = { before: 24, after: 110 };

const headerOf = (entry: Entry) =>
  [entry.company, entry.roleTitle, entry.interviewerName ?? ''].join('\n');

/** In the order in which they make the best snippet. */
function passagesOf({ analysis, debrief, notes }: Entry): string[] {
  if (!analysis) {
    return [notes, debrief?.transcript ?? ''];
  }
  const points = [...analysis.weakSpots, ...analysis.strengths];
  return [
    notes,
    analysis.summary,
    ...analysis.keyMoments,
    ...points.map(point => point.detail),
    ...analysis.weakSpots.map(point => point.nextTime),
    ...analysis.followUps,
    analysis.transcript,
    ...points.map(point => point.theme),
  ];
}

const index = new WeakMap<Entry, string>();

function indexed(entry: Entry): string {
  let text = index.get(entry);
  if (text === undefined) {
    text = fold([headerOf(entry), ...passagesOf(entry)].join('\n'));
    index.set(entry, text);
  }
  return text;
}

/** Builds the index between frames, so that the first keystroke finds it ready. */
export async function prepareSearch(entries: Entry[], signal: AbortSignal) {
  const fresh = entries.filter(entry => !index.has(entry));
  for (const chunk of chunks(fresh, INDEX_CHUNK)) {
    await yieldToEventLoop();
    if (signal.aborted) {
      return;
    }
    chunk.forEach(indexed);
  }
}

export const termsOf = (query: string): string[] =>
  fold(cleanLine(query)).split(' ').filter(Boolean);

export const matches = (entry: Entry, terms: readonly string[]): boolean =>
  terms.every(term => indexed(entry).includes(term));

/** The words around a match that the row's own header does not show. */
export function snippetOf(entry: Entry, terms: readonly string[]) {
  const header = fold(headerOf(entry));
  const term = terms.find(candidate => !header.includes(candidate));
  if (term === undefined) {
    return null;
  }
  const passage = passagesOf(entry).find(text => fold(text).includes(term));
  const [match] = spansOf(passage ?? '', [term]);
  if (!passage || !match) {
    return null;
  }
  const from = match.start - SNIPPET.before;
  const to = match.end + SNIPPET.after;
  const lead =
    from > 0
      ? `…${passage.slice(from, match.start).replace(/^\S*\s/, '')}`
      : passage.slice(0, match.start);
  const tail = to < passage.length ? '…' : '';
  return cleanLine(lead + passage.slice(match.start, to) + tail);
}
