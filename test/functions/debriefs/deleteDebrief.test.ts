import { LINK_LIFETIME_MS } from '../../../domain/limits';
import { sweep } from '../../../functions/src/sweep';
import { newAccount } from '../../support/server/accounts';
import { uploadedDebrief, uploadRequest } from '../../support/server/debriefs';
import { CHARGED, expectBooks, outcomeOf } from '../../support/server/outcomes';
import { testServer } from '../../support/server/testServer';
import { failingAt, interruptedAt, later } from '../../support/server/variants';

const server = testServer();
let account, debrief;

const remove = (on?) => debrief.call('deleteDebrief', on);

async function expectGone() {
  for (const collection of ['debriefs', 'analyses', 'followUpEmails']) {
    expect(await account.all(collection)).toEqual([]);
  }
  expect(debrief.files()).toEqual([]);
}

beforeEach(async () => {
  account = await newAccount(server);
  debrief = await uploadedDebrief(account);
});

test('removes the audio, analysis and email, and returns no credit', async () => {
  await debrief.analyse();
  await remove();
  await expectGone();
  await expectBooks(account, 2, debrief, CHARGED);
});

test('leaves only the owner and times, which a repeat does not change', async () => {
  const record = async () =>
    (await server.firestore.doc(`deletions/${debrief.id}`).get()).data();
  await remove();
  const first = await record();
  await remove();

  expect(await record()).toEqual({
    id: debrief.id,
    authUserId: account.uid,
    createdAt: first.createdAt,
    updatedAt: first.updatedAt,
  });
});

test.each(['prepareUpload', 'startAnalysis', 'getAudioUrl', 'regenerateEmail'])(
  '%s refuses an id that was deleted before the server saw it',
  async name => {
    const request = uploadRequest();
    await account.call('deleteDebrief', request);
    expect(await outcomeOf(account.call(name, request))).toBe('deleted');
  },
);

test.each([
  ['read', 3],
  ['write', 3],
  ['transcription', 2],
  ['analysis', 2],
  ['talking_points', 2],
  ['email', 2],
])(
  'deleted while its run is at %s, it never returns',
  async (step, credits) => {
    const run = debrief.analyse(interruptedAt(server, step, remove));
    expect(await outcomeOf(run)).toBe('deleted');
    await expectGone();
    await expectBooks(account, credits);
  },
);

test('a deletion during transcription skips the analysis request', async () => {
  const onAnalysisRequest = jest.fn();
  const observedServer = interruptedAt(server, 'analysis', onAnalysisRequest);
  await outcomeOf(
    debrief.analyse(interruptedAt(observedServer, 'transcription', remove)),
  );
  expect(onAnalysisRequest).not.toHaveBeenCalled();
});

test('a run that fails after the deletion refunds nothing', async () => {
  const failing = failingAt(server, 'analysis');
  await outcomeOf(debrief.analyse(interruptedAt(failing, 'analysis', remove)));
  await expectGone();
  await expectBooks(account, 2, debrief, CHARGED);
});

test('deleted during a redraft, its email never returns', async () => {
  await debrief.analyse();
  const redrafting = interruptedAt(server, 'email', remove);
  expect(await outcomeOf(debrief.call('regenerateEmail', redrafting))).toBe(
    'deleted',
  );
  await expectGone();
});

test('an upload that arrives late is cleared once its link has expired', async () => {
  await remove();
  await sweep(later(server, LINK_LIFETIME_MS - 60_000));
  expect(debrief.send(0)).toBe(200);

  await sweep(later(server, 2 * LINK_LIFETIME_MS));
  await expectGone();
  expect(await debrief.get('closingDebriefs')).toBeUndefined();
  expect(await outcomeOf(debrief.analyse())).toBe('deleted');
});

test.each([
  ['a repeat', () => remove()],
  ['the sweep', () => sweep(later(server, 2 * 60_000))],
])('%s finishes an interrupted deletion', async (_, finish) => {
  await expect(remove(failingAt(server, 'removeFolder'))).rejects.toThrow(
    'is down',
  );
  expect(debrief.files()).toHaveLength(1);
  await finish();
  await expectGone();
});
