import type { CallableInput } from '../../../domain/callables';
import type { Profile } from '../../../domain/documents';
import { PACK_IDS, PACKS } from '../../../domain/packs';
import { Refusal } from '../../../domain/refusals';
import { changeAccount } from '../accounts/caller';
import { created, derivedId, touched } from '../database';
import { refuseAs } from '../errors';
import type { Server } from '../server';
import { book } from './ledger';

export async function verifyPurchase(
  server: Server,
  { id: userId, authUserId: uid }: Profile,
  { receipt }: CallableInput<'verifyPurchase'>,
) {
  const store = server.stores[receipt.store];
  if (!store) {
    throw new Refusal('store_not_configured');
  }
  const sale = await store.lookUp(receipt).catch(refuseAs('store_unreachable'));
  const pack = PACK_IDS.find(id => PACKS[id].productId === sale?.productId);
  if (!pack || sale?.profileId !== userId) {
    throw new Refusal('receipt_rejected');
  }

  const providerSessionId = `${receipt.store}:${sale.id}`;
  const ref = server.db.purchases.doc(derivedId('sale', providerSessionId));
  const credits = PACKS[pack].credits * sale.quantity;

  const status = await changeAccount(
    server,
    uid,
    [ref],
    (tx, profile, [known]) => {
      if (known?.status === 'paid') {
        return known.status;
      }
      if (!known) {
        tx.create(ref, {
          ...created(ref.id, uid),
          userId,
          pack,
          credits,
          providerSessionId,
          status: sale.status,
        });
      } else if (known.status !== sale.status) {
        tx.update(ref, { status: sale.status, ...touched });
      }
      if (sale.status === 'paid') {
        book(server, tx, profile, {
          reason: 'purchase',
          refId: ref.id,
          delta: credits,
        });
      }
      return sale.status;
    },
  );

  if (status !== 'paid') {
    throw new Refusal(
      status === 'pending' ? 'purchase_pending' : 'receipt_rejected',
    );
  }
  return { purchaseId: ref.id };
}
