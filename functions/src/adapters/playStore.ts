import type { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';
import type { ReceiptVerifier } from '../parts';
import { askStore } from './askStore';

export const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const STATUS_BY_STATE = { 0: 'paid', 1: 'failed', 2: 'pending' } as const;

/** Leaves no second spelling of a token, which would count as a second sale. */
const PATH_SEGMENT = /^[\w-][\w.-]*$/;

const answerSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  purchaseToken: z.string().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

interface Settings {
  packageName: string;
  auth: Pick<GoogleAuth, 'getAccessToken'>;
  origin?: string;
}

export const playStore = ({
  packageName,
  auth,
  origin = 'https://androidpublisher.googleapis.com',
}: Settings): ReceiptVerifier => ({
  async lookUp({ id, productId }) {
    if (!PATH_SEGMENT.test(id) || !PATH_SEGMENT.test(productId)) {
      return null;
    }
    const answer = await askStore(
      `${origin}/androidpublisher/v3/applications/${packageName}/purchases/products/${productId}/tokens/${id}`,
      (await auth.getAccessToken()) ?? '',
    );
    if (!answer) {
      return null;
    }
    // Google may leave out what the request itself named.
    const found = answerSchema.parse(answer);
    return {
      id: found.purchaseToken ?? id,
      productId: found.productId ?? productId,
      quantity: found.quantity,
      profileId: found.obfuscatedExternalAccountId ?? null,
      status: STATUS_BY_STATE[found.purchaseState],
    };
  },
});
