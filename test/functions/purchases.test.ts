import { PACKS } from '../../domain/packs';
import { newAccount } from '../support/server/accounts';
import { expectBooks, outcomeOf } from '../support/server/outcomes';
import { saleTo } from '../support/server/sales';
import { testServer } from '../support/server/testServer';

const server = testServer();
let account, sale;

beforeEach(async () => {
  account = await newAccount(server);
  sale = await saleTo(account);
});

test('two equal receipts at once credit once, and a repeat gets the same reply', async () => {
  const replies = await Promise.all([sale.verify(), sale.verify()]);
  const { purchaseId } = await sale.verify();

  expect(replies).toEqual([{ purchaseId }, { purchaseId }]);
  expect(await account.all('purchases')).toMatchObject([
    { id: purchaseId, pack: 'pack10', credits: 10, status: 'paid' },
  ]);
  await expectBooks(account, 13);
});

test('the pack and the sale’s id come from the store, not the receipt', async () => {
  await sale.verify({ phoneSays: { productId: PACKS.pack25.productId } });
  await sale.verify({ phoneSays: { id: `0${sale.receipt.id}` } });
  await expectBooks(account, 13);
});

test('every pack of a sale counts', async () => {
  const storeSays = { productId: PACKS.pack25.productId, quantity: 2 };
  await sale.verify({ storeSays });
  await expectBooks(account, 53);
});

test('a pending purchase is recorded, and credits once it is paid', async () => {
  const pending = { storeSays: { status: 'pending' } };
  expect(await outcomeOf(sale.verify(pending))).toBe('purchase_pending');
  expect(await account.all('purchases')).toMatchObject([{ status: 'pending' }]);
  await expectBooks(account, 3);

  await sale.verify();
  await sale.verify(pending);
  expect(await account.all('purchases')).toMatchObject([{ status: 'paid' }]);
  await expectBooks(account, 13);
});

test.each([
  ['revoked', { status: 'refunded' }, ['refunded']],
  ['cancelled', { status: 'failed' }, ['failed']],
  ['of another product', { productId: 'com.example.coins' }, []],
  ['tied to no account', { profileId: null }, []],
])('a sale that is %s gives nothing', async (_, storeSays, recorded) => {
  expect(await outcomeOf(sale.verify({ storeSays }))).toBe('receipt_rejected');
  const purchases = await account.all('purchases');
  expect(purchases.map(({ status }) => status)).toEqual(recorded);
  await expectBooks(account, 3);
});

test('another person’s receipt gives nothing, and still works for its buyer', async () => {
  const from = await newAccount(server);
  expect(await outcomeOf(sale.verify({ from }))).toBe('receipt_rejected');
  await sale.verify();
  expect(await outcomeOf(sale.verify({ from }))).toBe('receipt_rejected');
  await expectBooks(from, 3);
  await expectBooks(account, 13);
});

test.each([
  ['receipt_rejected', { apple: { lookUp: async () => null } }],
  [
    'store_unreachable',
    { apple: { lookUp: () => Promise.reject(new Error('503')) } },
  ],
  ['store_not_configured', { google: { lookUp: async () => null } }],
])('a store that cannot vouch for it means %s', async (reason, stores) => {
  const { receipt } = sale;
  const call = account.call(
    'verifyPurchase',
    { receipt },
    { ...server, stores },
  );
  expect(await outcomeOf(call)).toBe(reason);
  await expectBooks(account, 3);
});
