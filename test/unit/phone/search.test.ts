import fc from 'fast-check';
import { fold, spansOf } from '../../../services/history/fold';
import { otherRounds, underMonths } from '../../../services/history/grouping';
import { newestFirst } from '../../../services/history/order';
import { matches, snippetOf, termsOf } from '../../../services/history/search';
import { DETAILS, TRANSCRIPT } from '../../support/samples';

const entry = {
  ...DETAILS,
  id: 'one',
  company: 'Nestlé',
  roleTitle: 'C++ Developer (Embedded)',
  interviewerName: 'Søren O’Brien',
  notes: 'Office on Hauptstraße. 森川さん joins later.',
  analysis: {
    transcript: TRANSCRIPT,
    summary: 'A lively hour.',
    keyMoments: ['The whiteboard task'],
    weakSpots: [
      {
        theme: 'conciseness',
        detail: 'You overran.',
        nextTime: 'Use a stopwatch.',
      },
    ],
    strengths: [{ theme: 'rapport', detail: 'They laughed.' }],
    followUps: ['Chase the recruiter'],
  },
};

const marked = (text, query) =>
  spansOf(text, termsOf(query)).map(({ start, end }) => text.slice(start, end));

it.each([
  'nestle',
  ' NESTLÉ ',
  'nestle\u0301',
  'ｎｅｓｔ',
  'nest\u200ble',
  'c++',
  '(',
  'embed estl',
  "soren o'brien",
  'strasse',
  '森川',
  'lively',
  'whiteboard',
  'overran',
  'stopwatch',
  'laughed',
  'rapport',
  'recruiter',
  'checkout\u00a0redesign',
  '',
])('finds %j', query => {
  expect(matches(entry, termsOf(query))).toBe(true);
});

it.each(['.*', 'c+++', '[a-z]', '\\', 'nestle unilever'])(
  'does not find %j',
  query => {
    expect(matches(entry, termsOf(query))).toBe(false);
  },
);

it('marks the text as it was written', () => {
  expect(marked('Nestle\u0301 and NESTLÉ', 'nestle')).toEqual([
    'Nestle\u0301',
    'NESTLÉ',
  ]);
  expect(marked('🙂 Straße 5', 'strasse 5')).toEqual(['Straße', '5']);
  expect(marked('designer', 'sign desi')).toEqual(['design']);
});

it('finds and marks any stretch of a text', () => {
  const letters = fc.array(fc.constantFrom(...'aZ é+(ßİøΣ森가🙂ﬁ'), {
    minLength: 1,
  });
  const property = fc.property(letters, fc.nat(), (text, start) => {
    const typed = text
      .slice(start % text.length)
      .slice(0, 3)
      .join('');
    const shown = fold(marked(text.join(''), typed).join(' '));
    expect(termsOf(typed).filter(term => !shown.includes(term))).toEqual([]);
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

it('shows a snippet only for a match that the row does not already show', () => {
  expect(snippetOf(entry, termsOf('nestle'))).toBeNull();
  expect(snippetOf(entry, termsOf('nestle portfolio'))).toBe(
    "…I said I'd send my portfolio by Friday. The next round is on Wednesday the 20th.",
  );
});

it('orders by interview date and then creation, under counted months', () => {
  const entries = [
    ['2026-11-30', 9],
    ['2026-12-01', 1],
    ['2026-12-01', 2],
    ['2025-12-24', 3],
  ].map(([interviewDate, createdAt]) => ({ interviewDate, createdAt }));
  const rows = underMonths(entries.sort(newestFirst));
  expect(
    rows.map(row => row.createdAt ?? `${row.month}: ${row.count}`),
  ).toEqual(['2026-12: 2', 2, 1, '2026-11: 1', 9, '2025-12: 1', 3]);
});

it('takes a company as one however it was typed', () => {
  const others = [' nestle ', 'NESTLÉ', 'Nestlé Waters'].map(company => ({
    id: company,
    company,
  }));
  expect(otherRounds(entry, [entry, ...others])).toEqual(others.slice(0, 2));
});
