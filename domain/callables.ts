import { z } from 'zod';
import { detailsSchema, emailAddressSchema, signInCodeSchema } from './inputs';
import { receiptSchema } from './packs';

const nothing = z.object({}).nullish();
const oneDebrief = z.object({ debriefId: z.uuid() });

export const callableInputs = {
  requestSignInCode: z.object({ email: emailAddressSchema }),
  verifySignInCode: z.object({
    email: emailAddressSchema,
    code: signInCodeSchema,
  }),
  ensureProfile: nothing,
  prepareUpload: oneDebrief.extend({
    details: detailsSchema,
    partSizes: z.array(z.int().nonnegative()),
  }),
  startAnalysis: oneDebrief,
  getAudioUrl: oneDebrief,
  regenerateEmail: oneDebrief,
  deleteDebrief: oneDebrief,
  verifyPurchase: z.object({ receipt: receiptSchema }),
  refreshPatterns: nothing,
  exportData: nothing,
  deleteAccount: nothing,
};

/** A part is sent with PUT and exactly these headers. 412 means it is already there. */
export interface UploadLink {
  url: string;
  headers: Record<string, string>;
}

interface Replies {
  verifySignInCode: { token: string };
  /** One link per part, or none once the server has joined the audio. */
  prepareUpload: { uploads: UploadLink[] };
  getAudioUrl: { url: string };
  /** Only a paid purchase gets a reply, and a repeat gets the same one. */
  verifyPurchase: { purchaseId: string };
}

export type CallableName = keyof typeof callableInputs;
export type CallableInput<N extends CallableName> = z.output<
  (typeof callableInputs)[N]
>;
export type CallableReply<N extends CallableName> = N extends keyof Replies
  ? Replies[N]
  : void;
