import { inspect } from 'node:util';
import {
  analyse,
  draftEmail,
  hear,
  MODEL_TIMEOUTS_MS,
  pickTalkingPoints,
  summarisePatterns,
} from '../../../functions/src/analysis';
import {
  details,
  draftOf,
  feedback,
  modelsAnswering,
  transcript,
} from './fixtures';

const points = { talkingPoints: [], language: 'en' };
const counts = { basedOnCount: 3, weakThemes: [], strengthThemes: [] };

const breaks = () => {
  throw new Error(`Could not read: ${transcript}`);
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['transcription', transcript, m => hear(m, new Uint8Array(1), details)],
  ['analysis', feedback, m => analyse(m, transcript, details)],
  ['talking_points', points, m => pickTalkingPoints(m, transcript, details)],
  ['email', draftOf(90), m => draftEmail(m, { details, ...points })],
  [
    'pattern_summary',
    { summary: 'Steady.' },
    m => summarisePatterns(m, counts),
  ],
])('%s', (step, answer, run) => {
  test('asks once when that works, and leaves no timer behind', async () => {
    const models = modelsAnswering(answer);
    await run(models);
    expect(models.requests).toHaveLength(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('recovers from one error', async () => {
    expect(await run(modelsAnswering(breaks, answer))).toEqual(
      await run(modelsAnswering(answer)),
    );
  });

  test('stops at two, with nothing private in the error', async () => {
    const error = await run(modelsAnswering(breaks, breaks, answer)).catch(
      thrown => thrown,
    );
    expect(error.message).toContain(`${step} failed`);
    expect(inspect(error)).not.toContain('rambled');
  });

  test('gives up in time on a model that ignores the signal', async () => {
    const signals = [];
    const hangs = signal => new Promise(() => signals.push(signal));
    const failed = jest.fn();
    run(modelsAnswering(hangs)).catch(failed);

    await jest.advanceTimersByTimeAsync(2 * MODEL_TIMEOUTS_MS[step] - 1);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed.mock.calls[0][0].message).toContain('no answer within');
    expect(signals.map(signal => signal.aborted)).toEqual([true, true]);
  });
});

test('a run with every retry spends at most 220 s on models', () => {
  const { transcription, analysis, talking_points, email } = MODEL_TIMEOUTS_MS;
  const slowest = transcription + Math.max(analysis, talking_points + email);
  expect(2 * slowest).toBeLessThanOrEqual(220_000);
});
