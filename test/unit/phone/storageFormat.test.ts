import { fakeDevice } from '../../support/phone/fakeDevice';
import { fakeServer, USER } from '../../support/phone/fakeServer';
import { sessionOn } from '../../support/phone/session';
// A snapshot of storage format 1. Do not edit it: a schema change needs a migration.
import STORES from '../../support/phone/storageFormat1.json';

const getStoredDocument = key => STORES['copy-ana'][key].value;

let account;

beforeEach(async () => {
  jest.useFakeTimers();
  const phone = fakeDevice();
  for (const [storeName, entries] of Object.entries(STORES)) {
    for (const [key, value] of Object.entries(entries)) {
      phone.storeNamed(storeName).set(key, JSON.stringify(value));
    }
  }
  const backend = fakeServer();
  backend.isReachable = false;

  const { session } = sessionOn(phone, { [USER.uid]: backend });
  await jest.advanceTimersByTimeAsync(100);
  ({ account } = session.get());
});

describe('storage format 1', () => {
  it('loads a debrief with its analysis and email', () => {
    const entry = account.history
      .get()
      .find(({ id }) => id === 'ready-debrief');

    expect(entry).toMatchObject({
      debrief: getStoredDocument('debriefs/ready-debrief'),
      analysis: getStoredDocument('analyses/ready-debrief'),
      email: getStoredDocument('followUpEmails/ready-debrief'),
    });
  });

  it('loads the profile', () => {
    expect(account.profile.get()).toMatchObject(
      getStoredDocument('profiles/ana'),
    );
  });

  it('loads a purchase', () => {
    expect(account.purchases.get().get('purchase')).toMatchObject(
      getStoredDocument('purchases/purchase'),
    );
  });

  it('loads the pattern report', () => {
    expect(account.patterns.get()).toMatchObject(
      getStoredDocument('patternReports/ana'),
    );
  });

  it('loads an unsent take', () => {
    expect(account.takes.get().get('queued-debrief')).toMatchObject(
      STORES['takes-ana']['queued-debrief'].value,
    );
  });

  it('loads an outbox job of each kind', () => {
    const expectedItems = Object.values(STORES['outbox-ana']).map(
      entry => entry.value,
    );

    expect(account.outbox.get()).toMatchObject(expectedItems);
  });
});
