import { playStore } from '../../../functions/src/adapters/playStore';
import { loopbackServer } from '../../support/server/loopback';

const play = loopbackServer();
const RECEIPT = { store: 'google', id: 'abc.AO-J1_x', productId: 'pack10' };

const lookUp = (change?) =>
  playStore({
    packageName: 'com.afterword.debrief',
    auth: { getAccessToken: async () => 'access' },
    origin: play.origin,
  }).lookUp({ ...RECEIPT, ...change });

test('asks for the purchase token, and takes a missing quantity as one', async () => {
  play.answer = () => ({
    body: { purchaseState: 0, obfuscatedExternalAccountId: 'profile' },
  });
  const { id, productId } = RECEIPT;
  const sale = { id, productId, quantity: 1, profileId: 'profile' };
  expect(await lookUp()).toEqual({ ...sale, status: 'paid' });

  const [{ url, headers }] = play.requests;
  expect(headers.authorization).toBe('Bearer access');
  expect(url.pathname).toBe(
    '/androidpublisher/v3/applications/com.afterword.debrief/purchases/products/pack10/tokens/abc.AO-J1_x',
  );
});

test.each([
  [{ purchaseState: 1 }, { status: 'failed', profileId: null }],
  [{ purchaseState: 2 }, { status: 'pending' }],
  [
    { purchaseState: 0, productId: 'other', quantity: 3 },
    { productId: 'other', quantity: 3 },
  ],
])('reads %j as %j', async (body, sale) => {
  play.answer = () => ({ body });
  expect(await lookUp()).toMatchObject(sale);
});

test.each([400, 404, 410])('a %i is no sale', async status => {
  play.answer = () => ({ status });
  expect(await lookUp()).toBeNull();
});

test.each([{ status: 403 }, { status: 503 }, { body: { purchaseState: 7 } }])(
  '%j is no verdict',
  async answer => {
    play.answer = () => answer;
    await expect(lookUp()).rejects.toThrow(/answered|purchaseState/);
  },
);

test.each([
  { id: `${RECEIPT.id}?again` },
  { id: `x/../${RECEIPT.id}` },
  { id: '..' },
  { productId: 'pack25/../pack10' },
])('%j is never sent', async change => {
  expect(await lookUp(change)).toBeNull();
  expect(play.requests).toEqual([]);
});
