import { Refusal } from '../../../domain/refusals';
import { newWorld, pass } from '../../support/phone/world';

const RECEIPT = { store: 'google', id: 'token', productId: 'pack' };
let world, billing;

const balance = () => world.account.profile.get().credits;

async function buy() {
  await world.account.shop.buy('pack10', world.account.profile.get());
  await pass(0.1);
}

beforeEach(async () => {
  billing = {
    purchase: jest.fn(async () => RECEIPT),
    unfinished: jest.fn(async () => []),
    finish: jest.fn(async () => {}),
  };
  world = newWorld(billing);
  await world.launch();
});

it('credits a purchase made with no signal, and finishes it only then', async () => {
  await world.setOnline(false);
  await buy();
  billing.unfinished.mockResolvedValue([RECEIPT]);
  await world.launch();
  expect(billing.finish).not.toHaveBeenCalled();

  world.backend.isReachable = true;
  await pass(30);
  expect(balance()).toBe(13);
  expect(billing.finish.mock.calls).toEqual([[RECEIPT]]);
});

it('picks up at launch a purchase that the app never heard of', async () => {
  billing.unfinished.mockResolvedValue([RECEIPT]);
  await world.launch();
  expect(balance()).toBe(13);
});

it('changes nothing for a cancelled purchase', async () => {
  billing.purchase.mockResolvedValue(null);
  await buy();
  expect([balance(), world.account.hasUnsent()]).toEqual([3, false]);
});

it('keeps a refused receipt, unfinished', async () => {
  world.backend.callables.verifyPurchase.mockRejectedValue(
    new Refusal('receipt_rejected'),
  );
  await buy();
  expect(world.account.outbox.get()).toMatchObject([
    { job: { receipt: RECEIPT }, phase: 'refused' },
  ]);
  expect(billing.finish).not.toHaveBeenCalled();
});
