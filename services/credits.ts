import type { Profile } from '../domain/documents';
import type { Pack, Receipt } from '../domain/packs';
import { Refusal } from '../domain/refusals';
import type { Outbox } from './outbox/outbox';
import type { Billing } from './platform';

export type Shop = ReturnType<typeof openShop>;

export function openShop(billing: Billing, outbox: Outbox) {
  const redeem = (receipt: Receipt) => outbox.add({ kind: 'receipt', receipt });

  return {
    offers: () => billing.offers(),

    async buy(pack: Pack, profile: Profile) {
      const receipt = await billing
        .purchase(pack, profile.id)
        .catch(() => Promise.reject(new Refusal('payment_declined')));
      if (receipt) {
        await redeem(receipt);
      }
    },

    /** The store lists a purchase until it is finished, so a miss is made up next time. */
    collectUnfinished: () =>
      billing
        .unfinished()
        .then(receipts => Promise.all(receipts.map(redeem)))
        .catch(() => {}),
  };
}
