import { analyse } from '../../../functions/src/analysis';
import {
  details,
  feedback,
  modelsAnswering,
  sentences,
  transcript,
  weakSpot,
} from './fixtures';

const analysed = change =>
  analyse(modelsAnswering({ ...feedback, ...change }), transcript, details);

test('a point quotes the passage that it cites, whatever the model quotes', async () => {
  const { strengths, weakSpots } = await analysed({
    weakSpots: [{ ...weakSpot, quote: 'I was hopeless.' }],
  });
  expect(strengths[0].quote).toBe(sentences[0]);
  expect(weakSpots).toStrictEqual([
    {
      theme: 'conciseness',
      detail: 'Your answer ran long.',
      nextTime: 'Stop after a minute.',
      quote: sentences[1],
    },
  ]);
});

test('empty lists are a fine answer', async () => {
  const empty = { keyMoments: [], strengths: [], weakSpots: [], followUps: [] };
  expect(await analysed(empty)).toEqual({
    ...empty,
    summary: feedback.summary,
  });
});

test('each list keeps its first six, not counting blanks and repeats', async () => {
  const points = [...'abcdefgh'].map(detail => ({ ...weakSpot, detail }));
  const lines = [...' aabcdefgh'];
  const result = await analysed({
    keyMoments: lines,
    followUps: lines,
    strengths: points,
    weakSpots: points,
  });
  expect([
    result.keyMoments,
    result.followUps,
    result.strengths.map(point => point.detail),
    result.weakSpots.map(point => point.detail),
  ]).toEqual(Array(4).fill([...'abcdef']));
});

test.each([
  [' Company_Research ', 'company research'],
  ['Self awareness', 'self-awareness'],
  ['eye contact', 'other'],
])('the theme %j is counted as %j', async (theme, counted) => {
  const { weakSpots } = await analysed({ weakSpots: [{ ...weakSpot, theme }] });
  expect(weakSpots[0].theme).toBe(counted);
});

test('think tags and fences inside a field reach no stored text', async () => {
  expect(
    await analysed({
      summary: '<think>Be kind.</think> You did well.',
      keyMoments: ['```text\nYou presented.\n```', '<think>What else'],
      weakSpots: [{ ...weakSpot, nextTime: 'Hmm.</THINK>Stop sooner.' }],
    }),
  ).toMatchObject({
    summary: 'You did well.',
    keyMoments: ['You presented.'],
    weakSpots: [{ nextTime: 'Stop sooner.' }],
  });
});

test('sympathy is not taken for a refusal', async () => {
  const summary = "I'm sorry it felt rough. You recovered well.";
  expect(await analysed({ summary })).toMatchObject({ summary });
});

describe.each([
  ['a blank summary', { summary: ' \u200b\n' }],
  ['the example’s summary', { summary: '…' }],
  ['reasoning for a summary', { summary: '<think>The user wants</think>' }],
  [
    'a refusal for a summary',
    { summary: "I'm sorry, but I can't help with that." },
  ],
  ['a missing list', { followUps: undefined }],
  ['nothing to do next time', { weakSpots: [{ ...weakSpot, nextTime: '' }] }],
  ...[0, -1, 1.5, 4].map(passage => [
    `passage ${passage} of 3`,
    { strengths: [{ ...weakSpot, passage }] },
  ]),
])('%s', (_, fault) => {
  test('is tried again', async () => {
    const models = modelsAnswering({ ...feedback, ...fault }, feedback);
    expect(await analyse(models, transcript, details)).toEqual(
      await analysed({}),
    );
  });

  test('fails the second time', async () => {
    await expect(analysed(fault)).rejects.toThrow('analysis failed');
  });
});
