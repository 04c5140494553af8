import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { ReceiptVerifier } from '../parts';
import { askStore } from './askStore';

/** App Review buys in the sandbox with the release build. */
const ORIGINS = [
  'https://api.storekit.apple.com',
  'https://api.storekit-sandbox.apple.com',
];

const TRANSACTION_ID = /^\d+$/;

const answerSchema = z
  .object({ signedTransactionInfo: z.string() })
  // It comes straight from Apple over TLS, so its signature would prove nothing more.
  .transform((answer): unknown => decodeJwt(answer.signedTransactionInfo))
  .pipe(
    z.object({
      transactionId: z.string(),
      bundleId: z.string(),
      productId: z.string(),
      quantity: z.int().positive(),
      appAccountToken: z.string().toLowerCase().optional(),
      revocationDate: z.number().optional(),
    }),
  );

interface Settings {
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The in-app purchase key's .p8 file. */
  privateKey: string;
  origins?: string[];
}

export function appStore(settings: Settings): ReceiptVerifier {
  const { bundleId, issuerId, keyId, privateKey, origins = ORIGINS } = settings;

  async function findTransaction(id: string) {
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(await importPKCS8(privateKey, 'ES256'));

    // Production can refuse an app that has never been released, so its error waits for the sandbox.
    const errors: unknown[] = [];
    for (const origin of origins) {
      try {
        const url = `${origin}/inApps/v1/transactions/${id}`;
        const answer = await askStore(url, token);
        if (answer) {
          return answerSchema.parse(answer);
        }
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
    return null;
  }

  return {
    async lookUp({ id }) {
      const found = TRANSACTION_ID.test(id) ? await findTransaction(id) : null;
      if (found?.bundleId !== bundleId) {
        return null;
      }
      return {
        id: found.transactionId,
        productId: found.productId,
        quantity: found.quantity,
        profileId: found.appAccountToken ?? null,
        status: found.revocationDate === undefined ? 'paid' : 'refunded',
      };
    },
  };
}
