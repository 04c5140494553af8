import type { FirebaseApp } from 'firebase/app';
import {
  getFunctions,
  httpsCallable,
  type FunctionsError,
} from 'firebase/functions';
import { z } from 'zod';
import type { CallableReply } from '../../domain/callables';
import { isReason, Refusal, type Reason } from '../../domain/refusals';
import type { Call } from './server';

const refusalDetails = z.object({ reason: z.custom<Reason>(isReason) });

export const callerFor =
  (app: FirebaseApp): Call =>
  (name, input) =>
    httpsCallable<typeof input, CallableReply<typeof name>>(
      getFunctions(app),
      name,
    )(input).then(
      reply => reply.data,
      (error: FunctionsError) => {
        // Our Functions name a reason for every failure, so one without a
        // reason never reached them, or lost its reply.
        const details = refusalDetails.safeParse(error.details);
        throw new Refusal(details.data?.reason ?? 'unreachable');
      },
    );
