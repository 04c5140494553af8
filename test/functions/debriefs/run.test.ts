import { MODEL_TIMEOUTS_MS } from '../../../functions/src/analysis';
import { newAccount } from '../../support/server/accounts';
import { silentM4a } from '../../support/server/audio';
import { readyDebrief, uploadedDebrief } from '../../support/server/debriefs';
import {
  CHARGED,
  expectBooks,
  outcomeOf,
  REFUNDED,
} from '../../support/server/outcomes';
import { testServer, TRANSCRIPT } from '../../support/server/testServer';
import {
  around,
  failingAt,
  interruptedAt,
  withModels,
} from '../../support/server/variants';

const server = testServer();
let account, debrief;

beforeEach(async () => {
  account = await newAccount(server);
  debrief = await uploadedDebrief(account);
});

/** Polls the debrief until it has `expectedStatus`, and returns it. */
async function waitForStatus(expectedStatus, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  let document = await debrief.get();
  while (document.status !== expectedStatus) {
    if (Date.now() > deadline) {
      throw new Error(
        `Expected status "${expectedStatus}" within ${timeoutMs} ms, but it is "${document.status}".`,
      );
    }
    document = await debrief.get();
  }
  return document;
}

describe('a run', () => {
  test('shows each stage, and the transcript as soon as it exists', async () => {
    const states = [];
    const captureState = status => async () =>
      states.push(await waitForStatus(status));
    const observedServer = interruptedAt(
      interruptedAt(server, 'transcription', captureState('transcribing')),
      'analysis',
      captureState('analysing'),
    );
    states.push(await debrief.analyse(observedServer));

    expect(states).toMatchObject([
      { status: 'transcribing', creditCharged: true, transcript: null },
      { status: 'analysing', transcript: TRANSCRIPT },
      { status: 'ready', transcript: null, deadline: null, run: 1 },
    ]);
    expect(states[0].updatedAt).toBeLessThan(states[1].updatedAt);
    expect(states[1].updatedAt).toBeLessThan(states[2].updatedAt);
  });

  test('ends with the analysis and the email, for one credit', async () => {
    await debrief.analyse();
    const analysis = await debrief.get('analyses');
    expect(analysis.transcript).toBe(TRANSCRIPT);
    expect(TRANSCRIPT).toContain(analysis.strengths[0].quote);
    expect(await debrief.get('followUpEmails')).toMatchObject({
      body: expect.stringMatching(/^Hi Sam,/),
      regenerations: 0,
      status: 'draft',
    });
    await expectBooks(account, 2, debrief, CHARGED);
  });

  test('writes the email while the analysis is still being made', async () => {
    let emailAsked;
    const asked = new Promise(resolve => (emailAsked = resolve));
    const slow = interruptedAt(server, 'analysis', () => asked);
    const done = await debrief.analyse(
      interruptedAt(slow, 'email', emailAsked),
    );
    expect(done.status).toBe('ready');
  });

  test('keeps what the user edits meanwhile, and uses the new names', async () => {
    const edits = { interviewerName: 'Priya Shah', notes: 'Ask about nights' };
    const editing = interruptedAt(server, 'email', async () => {
      await server.db.debriefs.doc(debrief.id).update(edits);
      await server.db.profiles.doc(account.uid).update({ displayName: 'Ada' });
    });
    expect(await debrief.analyse(editing)).toMatchObject(edits);
    const { body } = await debrief.get('followUpEmails');
    expect(body).toMatch(/^Hi Priya,.*\nAda$/s);
  });

  test('with no credit waits, and goes when one comes', async () => {
    await account.addCredits(-3);
    expect(await outcomeOf(debrief.analyse())).toBe('no_credit');
    expect(await debrief.get()).toMatchObject({
      status: 'uploading',
      creditCharged: false,
      deadline: null,
    });
    await expectBooks(account, 0, debrief, []);

    await account.addCredits(1);
    expect(await debrief.analyse()).toMatchObject({ status: 'ready', run: 2 });
    await expectBooks(account, 0, debrief, CHARGED);
  });

  test('is not failed by parts that cannot be removed', async () => {
    const done = await debrief.analyse(failingAt(server, 'removeFolder'));
    expect(done.status).toBe('ready');
  });
});

describe.each([
  ['transcription', 'transcription_failed', null],
  ['analysis', 'analysis_failed', TRANSCRIPT],
  ['talking_points', 'analysis_failed', TRANSCRIPT],
  ['email', 'analysis_failed', TRANSCRIPT],
])('when %s fails', (step, errorCode, transcript) => {
  test('once, the run still succeeds', async () => {
    const flaky = jest
      .fn(proceed => proceed())
      .mockRejectedValueOnce(new Error('503'));
    const done = await debrief.analyse(around(server, step, flaky));
    expect([done.status, flaky.mock.calls.length]).toEqual(['ready', 2]);
  });

  test('twice, the debrief says why and the credit is back', async () => {
    const echoing = around(server, step, () =>
      Promise.reject(new Error(TRANSCRIPT)),
    );
    expect(await debrief.analyse(echoing)).toMatchObject({
      status: 'failed',
      errorCode,
      transcript,
      deadline: null,
    });
    expect(await account.all('analyses')).toEqual([]);
    await expectBooks(account, 3, debrief, REFUNDED);
    expect(server.logs()).toContain(errorCode);
    expect(server.logs()).not.toContain(TRANSCRIPT.slice(0, 30));
  });
});

describe('Retry', () => {
  test('is free, also with no credit, and is never refunded twice', async () => {
    await debrief.analyse(failingAt(server, 'analysis'));
    await debrief.analyse(failingAt(server, 'analysis'));
    await expectBooks(account, 3, debrief, REFUNDED);

    await account.addCredits(-3);
    expect(await debrief.analyse()).toMatchObject({
      status: 'ready',
      errorCode: null,
      run: 3,
    });
    await expectBooks(account, 0, debrief, REFUNDED);
  });

  test('reuses the transcript', async () => {
    await debrief.analyse(failingAt(server, 'analysis'));
    const done = await debrief.analyse(failingAt(server, 'transcription'));
    expect(done.status).toBe('ready');
  });

  test('listens again to the stored audio when too little was heard', async () => {
    const deaf = around(server, 'transcription', () => 'Thank you.');
    expect(await debrief.analyse(deaf)).toMatchObject({
      errorCode: 'not_enough_speech',
      transcript: null,
    });
    await expectBooks(account, 3, debrief, REFUNDED);

    const listen = jest.fn(proceed => proceed());
    const done = await debrief.analyse(around(server, 'transcription', listen));
    expect(done.status).toBe('ready');
    expect(listen.mock.calls[0][1].audio).toBe(
      server.audio.files.get(done.audioPath),
    );
  });

  test('charges when the run before broke off ahead of the charge', async () => {
    const broken = await debrief.analyse(failingAt(server, 'write'));
    expect(broken.errorCode).toBe('server_error');
    await expectBooks(account, 3, debrief, []);

    await debrief.analyse();
    await expectBooks(account, 2, debrief, CHARGED);
  });
});

describe('a hung model server', () => {
  test('at full length fails the run, refunds it and keeps the audio', async () => {
    const long = await uploadedDebrief(account, [await silentM4a(120)]);
    const hung = withModels(
      around(server, 'transcription', () => new Promise(() => {})),
      { timeoutsMs: { ...MODEL_TIMEOUTS_MS, transcription: 50 } },
    );
    expect((await long.analyse(hung)).errorCode).toBe('transcription_failed');
    await expectBooks(account, 3, long, REFUNDED);
    expect(await long.analyse()).toMatchObject({
      status: 'ready',
      durationSec: 120,
    });
  });

  test('holds up no later recording', async () => {
    const second = () => readyDebrief(account);
    await debrief.analyse(interruptedAt(server, 'transcription', second));
    expect(await account.all('analyses')).toHaveLength(2);
  });
});
