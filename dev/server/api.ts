import { z } from 'zod';
import { PACK_IDS } from '../../domain/packs';
import type { Server } from '../../functions/src/server';
import { readCases } from '../eval/cases';
import { readControls, writeControls } from '../functions/controls';
import { mailFolder } from '../functions/mailFolder';
import { testStore } from '../functions/testStore';
import { hasPocketSphinx } from '../models/pocketSphinx';
import type { Layout } from '../stack/layout';
import type { StandInApi } from '../standInApi';
import { addSampleDebriefs } from './sampleDebriefs';

export type RealModels = ReturnType<StandInApi['overview']>['realModels'];

type Api = {
  [N in keyof StandInApi]: (
    body: unknown,
  ) => Promise<ReturnType<StandInApi[N]>>;
};

const controlsChange = z
  .object({
    speech: z.enum(['pocketsphinx', 'script']),
    script: z.string(),
    modelFails: z.boolean(),
  })
  .partial();
const samplesRequest = z.object({
  uid: z.string().regex(/^[\w-]+$/),
  count: z.int().min(1).max(10_000),
});
const saleRequest = z.object({ pack: z.enum(PACK_IDS), profileId: z.string() });

/** Also puts the controls back to their defaults, so that no switch stays on from last time. */
export function standInApi(
  layout: Layout,
  server: Server,
  realModels: RealModels,
): Api {
  const canHear = hasPocketSphinx();
  const samples = readCases().map(({ id, company, transcript }) => ({
    id,
    company,
    transcript,
  }));
  writeControls(layout, {
    speech: canHear ? 'pocketsphinx' : 'script',
    script: samples[0]?.transcript ?? '',
    modelFails: false,
  });

  return {
    overview: async () => ({
      controls: readControls(layout),
      hasPocketSphinx: canHear,
      realModels,
      samples,
      inbox: await mailFolder(layout).inbox(),
    }),
    setControls: async body =>
      writeControls(layout, {
        ...readControls(layout),
        ...controlsChange.parse(body),
      }),
    async addSampleDebriefs(body) {
      const { uid, count } = samplesRequest.parse(body);
      await addSampleDebriefs(server, uid, count);
      return null;
    },
    async sell(body) {
      const { pack, profileId } = saleRequest.parse(body);
      return testStore(layout).sell(pack, profileId);
    },
  };
}
