import { MODEL_TIMEOUTS_MS } from '../../../functions/src/analysis';
import { claimRun } from '../../../functions/src/debriefs/run';
import { sweep } from '../../../functions/src/sweep';
import {
  RUN_DEADLINE_MS,
  TIMEOUT_SECONDS,
} from '../../../functions/src/timeouts';
import { newAccount } from '../../support/server/accounts';
import { uploadedDebrief } from '../../support/server/debriefs';
import {
  CHARGED,
  expectBooks,
  outcomesAtOnce,
  REFUNDED,
} from '../../support/server/outcomes';
import { testServer } from '../../support/server/testServer';
import {
  around,
  failingAt,
  interruptedAt,
  later,
} from '../../support/server/variants';

const server = testServer();
const pastDeadline = later(server, RUN_DEADLINE_MS + 1);
let account, debrief;

beforeEach(async () => {
  account = await newAccount(server, { credits: 1 });
  debrief = await uploadedDebrief(account);
});

test('models give up before their function does, and that before the deadline', () => {
  const { transcription, analysis, email, ...other } = MODEL_TIMEOUTS_MS;
  const summary = other.pattern_summary;
  const oneTry = {
    startAnalysis:
      transcription +
      Math.max(analysis, other.talking_points + email) +
      summary,
    regenerateEmail: email,
    refreshPatterns: summary,
    deleteDebrief: summary,
  };
  for (const [name, ms] of Object.entries(oneTry)) {
    expect(2 * ms).toBeLessThan(TIMEOUT_SECONDS[name] * 1000);
  }
  expect(TIMEOUT_SECONDS.startAnalysis * 1000).toBeLessThan(RUN_DEADLINE_MS);
  expect(RUN_DEADLINE_MS).toBeLessThanOrEqual(5 * 60_000);
});

describe('the claim', () => {
  test('leaves a running or ready debrief alone', async () => {
    const repeating = interruptedAt(server, 'analysis', debrief.analyse);
    const ready = await debrief.analyse(repeating);
    expect(ready).toMatchObject({ status: 'ready', run: 1 });
    expect(await debrief.analyse()).toEqual(ready);
  });

  test('goes to one of three calls at once', async () => {
    const listen = jest.fn(proceed => proceed());
    const counting = around(server, 'transcription', listen);
    const outcomes = await outcomesAtOnce(3, () => debrief.analyse(counting));

    expect(outcomes).toEqual(['ok', 'ok', 'ok']);
    expect(listen).toHaveBeenCalledTimes(1);
    await expectBooks(account, 0, debrief, CHARGED);
  });

  test('lets one of three debriefs have the last credit', async () => {
    const all = [
      debrief,
      await uploadedDebrief(account),
      await uploadedDebrief(account),
    ];
    const outcomes = await outcomesAtOnce(3, index => all[index].analyse());
    expect(outcomes).toEqual(['no_credit', 'no_credit', 'ok']);
    await expectBooks(account, 0);
  }, 60_000);

  test.each([
    ['succeeds', server],
    ['fails', failingAt(server, 'analysis')],
  ])(
    'passes on at the deadline, and the old run %s to no effect',
    async (_, old) => {
      let taken;
      const overtaken = interruptedAt(old, 'analysis', async () => {
        taken = await debrief.analyse(pastDeadline);
      });
      expect(await debrief.analyse(overtaken)).toEqual(taken);
      expect(taken).toMatchObject({ status: 'ready', run: 2 });
      await expectBooks(account, 0, debrief, CHARGED);
    },
  );

  test('keeps an old run from writing while a newer one holds it', async () => {
    const overtaken = interruptedAt(server, 'analysis', () =>
      claimRun(pastDeadline, account.uid, debrief.id),
    );
    expect((await debrief.analyse(overtaken)).status).toBe('uploading');
    expect(await account.all('analyses')).toEqual([]);
  });
});

describe('the sweep', () => {
  test.each([
    ['read', [], 0],
    ['transcription', REFUNDED, 1],
    ['analysis', REFUNDED, 1],
  ])('fails a run stuck at %s, and Retry works', async (step, rows, left) => {
    const stuck = interruptedAt(server, step, () =>
      Promise.all([sweep(pastDeadline), sweep(pastDeadline)]),
    );
    expect(await debrief.analyse(stuck)).toMatchObject({
      status: 'failed',
      errorCode: 'timed_out',
    });
    await expectBooks(account, 1, debrief, rows);

    expect((await debrief.analyse()).status).toBe('ready');
    await expectBooks(account, left);
  });

  test('spares a run within its deadline, and an upload however old', async () => {
    await sweep(later(server, 1000 * RUN_DEADLINE_MS));
    expect((await debrief.get()).status).toBe('uploading');

    const sweeping = interruptedAt(server, 'analysis', () =>
      sweep(later(server, RUN_DEADLINE_MS - 30_000)),
    );
    expect((await debrief.analyse(sweeping)).status).toBe('ready');
  });

  test('goes on past a document that it cannot settle', async () => {
    const damaged = server.firestore.doc('debriefs/damaged');
    await damaged.set({ deadline: 1 });
    await claimRun(server, account.uid, debrief.id);

    await sweep(pastDeadline);
    expect((await debrief.get()).errorCode).toBe('timed_out');
    expect(server.logs()).toContain(damaged.path);
  });
});
