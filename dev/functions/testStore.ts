import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { validate as isUuid } from 'uuid';
import { PACKS, type Pack, type Receipt } from '../../domain/packs';
import type { Sale } from '../../functions/src/parts';
import type { Layout } from '../stack/layout';
import { readJson, writeJson } from './jsonFile';

/** A `ReceiptVerifier` that, like a real store, knows only the sales that it made. */
export function testStore({ sales }: Layout) {
  const fileOf = (id: string) => path.join(sales, `${id}.json`);
  return {
    sell(pack: Pack, profileId: string): Receipt {
      const id = randomUUID();
      const { productId } = PACKS[pack];
      writeJson(fileOf(id), {
        id,
        productId,
        profileId,
        quantity: 1,
        status: 'paid',
      } satisfies Sale);
      return { store: 'google', id, productId };
    },

    lookUp: async ({ id }: Receipt) =>
      isUuid(id) && existsSync(fileOf(id)) ? readJson<Sale>(fileOf(id)) : null,
  };
}
