import { z } from 'zod';

export const PACK_IDS = ['pack10', 'pack25'] as const;
export type Pack = (typeof PACK_IDS)[number];

export const PACKS: Record<Pack, { credits: number; productId: string }> = {
  pack10: { credits: 10, productId: 'com.afterword.debrief.pack10' },
  pack25: { credits: 25, productId: 'com.afterword.debrief.pack25' },
};

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's transaction id or Google's purchase token. */
  id: z.string().min(1).max(2000),
  /** Only addresses Google's look-up. The pack comes from the store's answer. */
  productId: z.string().min(1).max(200),
});
export type Receipt = z.infer<typeof receiptSchema>;
