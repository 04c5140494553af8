import { addSampleDebriefs } from '../../../dev/server/sampleDebriefs';
import { LINK_LIFETIME_MS } from '../../../domain/limits';
import { DAY_MS } from '../../../functions/src/quotas';
import { sweep } from '../../../functions/src/sweep';
import { newAccount } from '../../support/server/accounts';
import { busyAccount } from '../../support/server/busyAccount';
import { readyDebrief, uploadedDebrief } from '../../support/server/debriefs';
import { expectBooks, outcomeOf } from '../../support/server/outcomes';
import { testServer } from '../../support/server/testServer';
import { failingAt, interruptedAt, later } from '../../support/server/variants';

const server = testServer();
const afterTheLinks = later(server, 2 * LINK_LIFETIME_MS);

/** Every document and file that mentions one of the texts, in its path or its content. */
async function search(...texts) {
  const places = [...server.audio.files.keys()];
  for (const collection of await server.firestore.listCollections()) {
    for (const doc of (await collection.get()).docs) {
      places.push(`${doc.ref.path} ${JSON.stringify(doc.data())}`);
    }
  }
  return places.filter(place => texts.some(text => place.includes(text)));
}

async function anonymousRows() {
  const { docs } = await server.firestore.collection('creditLedger').get();
  return docs.map(doc => doc.data()).filter(row => !row.authUserId);
}

test('nothing of the person is left once the sweep has run', async () => {
  const bystander = await newAccount(server);
  await readyDebrief(bystander);
  const untouched = await search(bystander.uid);
  const { account, uploading, traces } = await busyAccount(server);
  const before = (await search(...traces)).map(place => place.split('/')[0]);
  expect(new Set([...before, 'closingAccounts'])).toEqual(
    new Set([...Object.keys(server.db), 'audio']),
  );

  await account.call('deleteAccount');
  await expect(server.auth.getUser(account.uid)).rejects.toThrow(/no user/);
  expect(await search(...traces)).toEqual([
    expect.stringMatching(/^closingAccounts/),
  ]);

  await sweep(later(server, LINK_LIFETIME_MS / 2));
  expect(uploading.send(0)).toBe(200);
  await sweep(afterTheLinks);
  expect(await outcomeOf(account.call('ensureProfile'))).toBe('account_closed');
  expect(await search(...traces)).toEqual([]);
  expect(await search(bystander.uid)).toEqual(untouched);
  await expectBooks(bystander, 2);
});

test('the ledger keeps each amount once, also when two purges meet', async () => {
  const earlier = (await anonymousRows()).map(row => row.id);
  const account = await newAccount(server);
  await readyDebrief(account);
  const auth = { deleteUser: () => Promise.reject(new Error('cut off')) };
  await account.call('deleteAccount', null, { ...server, auth }).catch(String);

  await Promise.all([sweep(afterTheLinks), sweep(afterTheLinks)]);
  await expect(server.auth.getUser(account.uid)).rejects.toThrow(/no user/);
  const kept = {
    id: expect.any(String),
    month: expect.stringMatching(/^\d{4}-\d\d$/),
  };
  const rows = (await anonymousRows()).filter(row => !earlier.includes(row.id));
  expect(rows.sort((a, b) => a.delta - b.delta)).toEqual([
    { ...kept, reason: 'debrief', delta: -1 },
    { ...kept, reason: 'free_grant', delta: 3 },
  ]);
});

test('the sweep finishes an interrupted deletion without waiting for the links', async () => {
  const { account, traces } = await busyAccount(server);
  const broken = failingAt(server, 'removeFolder');
  await expect(account.call('deleteAccount', null, broken)).rejects.toThrow(
    'is down',
  );
  await sweep(later(broken, DAY_MS));
  expect((await search(...traces)).length).toBeGreaterThan(1);

  await sweep(later(server, 3 * 60_000));
  expect(await search(...traces)).toHaveLength(1);
  await sweep(afterTheLinks);
  expect(await search(...traces)).toEqual([]);
});

test.each(['write', 'transcription', 'analysis', 'pattern_summary'])(
  'a run that has reached %s brings nothing back',
  async step => {
    const account = await newAccount(server);
    await readyDebrief(account);
    await readyDebrief(account);
    const debrief = await uploadedDebrief(account);

    const closing = () => account.call('deleteAccount');
    await outcomeOf(debrief.analyse(interruptedAt(server, step, closing)));
    expect(await search(account.uid, debrief.id)).toEqual([
      expect.stringMatching(/^closingAccounts/),
    ]);
  },
);

test('an account of more documents than one batch holds goes whole', async () => {
  const account = await newAccount(server);
  await addSampleDebriefs(server, account.uid, 260);
  await account.call('deleteAccount');
  expect(await search(account.uid)).toHaveLength(1);
}, 90_000);
