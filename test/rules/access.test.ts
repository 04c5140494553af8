import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { OWNED_COLLECTIONS } from '../../functions/src/database';
import { isAllowed, rulesUnderTest } from '../support/server/rules';

const { server, clients, stored } = rulesUnderTest();

const EDITS = {
  profiles: { displayName: 'Ada' },
  debriefs: { notes: 'Ask about nights' },
  followUpEmails: { subject: 'Thank you' },
};

async function whatIsAllowed(name, who) {
  const { data, as, canEdit } = await stored(name);
  const { parent } = as(who);
  const create = authUserId =>
    isAllowed(
      setDoc(doc(parent), { ...data, authUserId, ...freshTimes(data) }),
    );

  return {
    get: await isAllowed(getDoc(as(who))),
    list: await isAllowed(
      getDocs(query(parent, where('authUserId', '==', data.authUserId))),
    ),
    listEveryones: await isAllowed(getDocs(parent)),
    create: (await create(data.authUserId)) || (await create('stranger')),
    update: await canEdit(EDITS[name] ?? {}, who),
    delete: await isAllowed(deleteDoc(as(who))),
  };
}

/** The client SDK cannot write the Admin SDK's timestamps. */
const freshTimes = data =>
  Object.fromEntries(
    Object.keys(data)
      .filter(field => data[field]?.toMillis)
      .map(field => [field, serverTimestamp()]),
  );

const NOTHING = {
  get: false,
  list: false,
  listEveryones: false,
  create: false,
  update: false,
  delete: false,
};

describe.each([...Object.keys(server.db), 'unheardOf'])('%s', name => {
  const reads = OWNED_COLLECTIONS.includes(name);

  test.each([
    ['owner', { get: reads, list: reads, update: name in EDITS }],
    ['stranger', {}],
    ['nobody', {}],
  ])('%s: only %j', async (who, allowed) => {
    expect(await whatIsAllowed(name, who)).toEqual({ ...NOTHING, ...allowed });
  });
});

test('a new user cannot write their own profile', async () => {
  const profile = { authUserId: 'stranger', updatedAt: serverTimestamp() };
  const ref = doc(clients.stranger, 'profiles/stranger');
  expect(await isAllowed(setDoc(ref, profile))).toBe(false);
});

test('a collection group is no way round', async () => {
  const everyones = collectionGroup(clients.stranger, 'debriefs');
  expect(await isAllowed(getDocs(everyones))).toBe(false);
});

test.each(['stranger', 'nobody'])(
  'a ledger row with no owner is closed to %s',
  async who => {
    await server.firestore.doc('creditLedger/anonymous').set({ delta: 3 });
    const row = doc(clients[who], 'creditLedger/anonymous');
    expect(await isAllowed(getDoc(row))).toBe(false);
  },
);
