import { randomUUID } from 'node:crypto';
import { PACKS } from '../../../domain/packs';

/** A paid pack of ten. `verify` sends its receipt while the store says `storeSays` of it. */
export async function saleTo(account) {
  const sale = {
    id: randomUUID(),
    productId: PACKS.pack10.productId,
    quantity: 1,
    profileId: (await account.get('profiles')).id,
    status: 'paid',
  };
  const receipt = { store: 'apple', id: sale.id, productId: sale.productId };

  return {
    receipt,
    verify({ storeSays = {}, phoneSays = {}, from = account } = {}) {
      const apple = { lookUp: async () => ({ ...sale, ...storeSays }) };
      return from.call(
        'verifyPurchase',
        { receipt: { ...receipt, ...phoneSays } },
        { ...account.server, stores: { apple } },
      );
    },
  };
}
