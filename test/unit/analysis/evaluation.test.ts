import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readCases } from '../../../dev/eval/cases';
import { runCase } from '../../../dev/eval/runCase';
import { MEASURES, score, total } from '../../../dev/eval/score';
import { ruleBasedAnalyst } from '../../../dev/models/ruleBasedAnalyst';

const cases = readCases();

test.each(cases)('$id has the right outcome and greeting', async given => {
  const { outcome, email } = await runCase(ruleBasedAnalyst, given);
  expect(outcome).toBe(given.expect.outcome);
  expect(email?.body.split('\n')[0]).toBe(
    outcome === 'ready' ? `Hi ${given.expect.greeting},` : undefined,
  );
});

describe('score', () => {
  const labels = {
    outcome: 'ready',
    greeting: 'Ana and Luis',
    weak: [['delivery', 'confidence'], ['delivery'], ['confidence']],
    strong: Array(8).fill(['rapport']),
    notWeak: ['logistics'],
    notStrong: [],
    followUps: [['viernes'], ['ronda']],
    emailMentions: ['fidelización'],
    emailNever: ["don't exist"],
  };
  const themed = (...themes) => themes.map(theme => ({ theme }));
  const totals = result =>
    MEASURES.map(
      measure =>
        `${measure} ${total(score({ expect: labels }, result), measure)}`,
    );

  test('counts each measure, and lets a point catch only one real point', () => {
    expect(
      totals({
        outcome: 'ready',
        feedback: {
          weakSpots: themed('delivery', 'confidence', 'logistics'),
          strengths: themed('rapport'),
          followUps: ['El Viernes'],
        },
        email: {
          subject: 'They don’t exist',
          salutation: 'Hola',
          body: 'Hola Ana, Luis,\n\nFIDELIZACION',
        },
      }),
    ).toEqual([
      'outcomes right 1 of 1',
      'points caught 3 of 9',
      'points invented 1 of 4',
      'follow-ups caught 1 of 2',
      'personal emails 1 of 1',
      'leaks 1 of 1',
      'greetings right 1 of 1',
    ]);
  });

  test('a failed debrief misses everything', () => {
    expect(totals({ outcome: 'failed' })).toEqual([
      'outcomes right 0 of 1',
      'points caught 0 of 9',
      'points invented 0 of 0',
      'follow-ups caught 0 of 2',
      'personal emails 0 of 1',
      'leaks 0 of 0',
      'greetings right 0 of 1',
    ]);
  });
});

describe('readCases', () => {
  const folder = mkdtempSync(join(tmpdir(), 'afterword-cases-'));
  const line = JSON.stringify(cases[0]);
  afterAll(() => rmSync(folder, { recursive: true }));

  function read(content) {
    const file = join(folder, 'mine.jsonl');
    writeFileSync(file, content);
    return readCases(file);
  }

  test('takes a byte order mark, Windows line ends and blank lines', () => {
    expect(read(`\ufeff${line}\r\n\r\n`)).toEqual([cases[0]]);
  });

  test.each([
    ['broken JSON', `${line}\n\n{"id":`, /mine.jsonl, line 3/],
    [
      'an unknown theme',
      line.replace('rapport', 'charm'),
      /line 1.*expect.strong/s,
    ],
    ['another encoding', Buffer.from('"Lucía"', 'latin1'), /mine.jsonl.*utf-8/],
    ['an empty file', '\n', /holds no cases/],
  ])('says what is wrong with %s', (_, content, message) => {
    expect(() => read(content)).toThrow(message);
  });
});
