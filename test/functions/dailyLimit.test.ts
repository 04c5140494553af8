import { COSTLY_CALLS_PER_DAY } from '../../domain/limits';
import { DAY_MS } from '../../functions/src/quotas';
import { newAccount } from '../support/server/accounts';
import { silentM4a } from '../support/server/audio';
import {
  preparedDebrief,
  readyDebrief,
  uploadedDebrief,
  uploadRequest,
} from '../support/server/debriefs';
import { outcomeOf } from '../support/server/outcomes';
import { testServer } from '../support/server/testServer';
import { later } from '../support/server/variants';

const server = testServer();

const leaveOneCall = ({ uid }) =>
  server.db.counters.doc(uid).set({
    count: COSTLY_CALLS_PER_DAY - 1,
    expiresAt: server.now() + DAY_MS,
  });

test.each([
  ['prepareUpload', () => uploadRequest()],
  ['startAnalysis', async account => (await uploadedDebrief(account)).request],
  ['regenerateEmail', async account => (await readyDebrief(account)).request],
  ['refreshPatterns', () => null],
  ['exportData', () => null],
])('%s counts, and past the limit waits a day', async (name, makeInput) => {
  const account = await newAccount(server);
  const [first, second] = [await makeInput(account), await makeInput(account)];
  await leaveOneCall(account);

  await account.call(name, first);
  expect(await outcomeOf(account.call(name, second))).toBe('daily_limit');
  const tomorrow = account.call(name, second, later(server, DAY_MS));
  expect(await outcomeOf(tomorrow)).toBe('ok');
});

test('renewed links, released claims and deletions do not count', async () => {
  const account = await newAccount(server, { credits: 0 });
  const debrief = await preparedDebrief(account, [await silentM4a(12)]);
  await leaveOneCall(account);

  await account.call('prepareUpload', debrief.request);
  expect(await outcomeOf(debrief.analyse())).toBe('parts_missing');
  debrief.send(0);
  expect(await outcomeOf(debrief.analyse())).toBe('no_credit');
  await account.addCredits(1);
  expect((await debrief.analyse()).status).toBe('ready');

  expect(await outcomeOf(debrief.call('deleteDebrief'))).toBe('ok');
  expect(await outcomeOf(account.call('deleteAccount'))).toBe('ok');
});
