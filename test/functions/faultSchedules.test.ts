import fc from 'fast-check';
import { stormyWorld } from '../support/faults/stormyWorld';
import { DETAILS } from '../support/samples';
import { newAccount } from '../support/server/accounts';
import { silentM4a, stretchesOf } from '../support/server/audio';
import { testServer } from '../support/server/testServer';

const SCHEDULES = Number(process.env.SCHEDULES ?? 25);
const SEED = Number(process.env.SEED ?? 1);
const PART_SECONDS = 6;

const server = testServer();

const fault = fc.constantFrom(
  'crashBefore',
  'crashAfter',
  'phoneDies',
  'error',
  'lostReply',
  'repeat',
  'longDelay',
  'deleteHere',
  'deleteElsewhere',
);
const schedule = fc.record({
  credits: fc.integer({ min: 0, max: 3 }),
  recordings: fc.integer({ min: 1, max: 3 }),
  /** Each comes that many steps after the one before. */
  faults: fc.array(fc.tuple(fc.integer({ min: 1, max: 12 }), fault), {
    minLength: 1,
    maxLength: 10,
  }),
});

const marksOf = index => [index * 2, index * 2 + 1];

async function record({ account: { takes }, phone }, index) {
  const id = await takes.create(DETAILS);
  for (const mark of marksOf(index)) {
    phone.files.set(
      await takes.openPart(id),
      await silentM4a(PART_SECONDS, mark),
    );
    await takes.closePart(id, PART_SECONDS * 1000);
  }
  return id;
}

/** Triggers Analyse, Retry or "Analyse now" for each entry whose screen offers it. */
async function retryUnfinishedDebriefs(world) {
  const { history, debriefs, wake } = world.account;
  for (const entry of history.get()) {
    const hasAnalyseNowButton =
      entry.status === 'onOtherPhone' && entry.debrief.audioPath !== null;
    if (['draft', 'failed'].includes(entry.status) || hasAnalyseNowButton) {
      debriefs.analyse(entry).catch(() => {});
    }
  }
  wake();
  await world.settle();
  await world.letTimePass();
  await world.settle();
}

async function expectSoundBooks(user, ids) {
  const ledger = await user.all('creditLedger');
  const balance = await user.credits();
  expect(balance).toBe(ledger.reduce((sum, row) => sum + row.delta, 0));
  expect(balance).toBeGreaterThanOrEqual(0);
  for (const id of ids) {
    const rows = ledger
      .filter(row => row.refId === id)
      .sort((a, b) => a.createdAt - b.createdAt);
    const hasFailed = (await user.get('debriefs', id))?.status === 'failed';
    const allowed = hasFailed ? [[], [-1, 1]] : [[], [-1], [-1, 1]];
    expect(allowed).toContainEqual(rows.map(row => row.delta));
  }
}

async function play({ credits, recordings, faults }) {
  const user = await newAccount(server, { credits });
  const ids = [];
  const deleted = new Set();
  const pending = new Map();
  const world = stormyWorld(user, pending, async (where, step) => {
    const debriefId = ids[step % ids.length];
    if (where === 'deleteElsewhere') {
      await world.request('deleteDebrief', { debriefId });
    } else {
      await world.account.debriefs.remove({ id: debriefId });
    }
    deleted.add(debriefId);
  });

  try {
    await world.settle();
    while (ids.length < recordings) {
      ids.push(await record(world, ids.length));
    }
    faults.reduce(
      (step, [gap, kind]) => pending.set(step + gap, kind) && step + gap,
      world.steps(),
    );
    for (let round = 0; round < 3; round++) {
      await retryUnfinishedDebriefs(world);
      await expectSoundBooks(user, ids);
      await user.addCredits(1);
    }
    pending.clear();
    const isDone = () =>
      !world.account.hasUnsent() &&
      world.account.history.get().every(entry => entry.status === 'ready');
    for (let round = 0; round === 0 || (round < 6 && !isDone()); round++) {
      await retryUnfinishedDebriefs(world);
    }
    expect(isDone()).toBe(true);
  } finally {
    void world.account.close();
  }

  await expectSoundBooks(user, ids);
  expect(world.phone.files.size).toBe(0);
  for (const [index, id] of ids.entries()) {
    const parts = await Promise.all(
      ['debriefs', 'analyses', 'followUpEmails'].map(name =>
        user.get(name, id),
      ),
    );
    const entry = world.account.history.get().find(shown => shown.id === id);
    // A deletion that was never acknowledged may still have arrived.
    if (deleted.has(id) || (await user.get('deletions', id))) {
      expect([...parts, entry].filter(Boolean)).toEqual([]);
      expect(server.audio.under(`audio/${user.uid}/${id}`)).toEqual([]);
    } else {
      expect([...parts, entry]).toMatchObject([
        { status: 'ready', creditCharged: true },
        { id },
        { id },
        { id },
      ]);
      const audio = await stretchesOf(
        await server.audio.read(parts[0].audioPath),
      );
      expect(audio).toEqual(
        marksOf(index).map(mark => ({ mark, seconds: PART_SECONDS })),
      );
    }
  }
}

it(
  'loses no recording and no credit, whatever goes wrong and whenever',
  () =>
    fc.assert(fc.asyncProperty(schedule, play), {
      seed: SEED,
      // Replays a failure from the `path` value that fast-check printed.
      path: process.env.REPLAY_PATH,
      numRuns: SCHEDULES,
      endOnFailure: true,
    }),
  SCHEDULES * 20_000,
);
