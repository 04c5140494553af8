import {
  callableInputs,
  type CallableInput,
  type CallableName,
  type CallableReply,
} from '../../domain/callables';
import type { Profile } from '../../domain/documents';
import { Refusal } from '../../domain/refusals';
import { profileOf, verifiedUser, type Caller } from './accounts/caller';
import { deleteAccount } from './accounts/deleteAccount';
import { ensureProfile } from './accounts/ensureProfile';
import { exportData } from './accounts/exportData';
import { verifySignInCode } from './accounts/signIn';
import { requestSignInCode } from './accounts/signInCodes';
import { verifyPurchase } from './credits/verifyPurchase';
import { deleteDebrief } from './debriefs/deleteDebrief';
import { getAudioUrl } from './debriefs/getAudioUrl';
import { prepareUpload } from './debriefs/prepareUpload';
import { regenerateEmail } from './debriefs/regenerateEmail';
import { startAnalysis } from './debriefs/startAnalysis';
import { refreshPatterns } from './patterns/refreshPatterns';
import type { Server } from './server';

type Handler<Who, Input, Reply> = (
  server: Server,
  who: Who,
  input: Input,
) => Promise<Reply>;

const withProfile =
  <Input, Reply>(
    handler: Handler<Profile, Input, Reply>,
  ): Handler<Caller, Input, Reply> =>
  async (server, caller, input) =>
    handler(server, await profileOf(server, caller), input);

/** For a handler that starts with `changeAccount`, which reads the profile itself. */
const withUid =
  <Input, Reply>(
    handler: Handler<string, Input, Reply>,
  ): Handler<Caller, Input, Reply> =>
  async (server, caller, input) =>
    handler(server, verifiedUser(caller).uid, input);

const handlers: {
  [N in CallableName]: Handler<Caller, CallableInput<N>, CallableReply<N>>;
} = {
  requestSignInCode,
  verifySignInCode,
  ensureProfile,
  prepareUpload: withUid(prepareUpload),
  startAnalysis: withUid(startAnalysis),
  getAudioUrl: withProfile(getAudioUrl),
  regenerateEmail: withProfile(regenerateEmail),
  deleteDebrief: withProfile(deleteDebrief),
  verifyPurchase: withProfile(verifyPurchase),
  refreshPatterns: withProfile(refreshPatterns),
  exportData: withProfile(exportData),
  deleteAccount: withProfile(deleteAccount),
};

/** All that a callable does, short of HTTP. It refuses by throwing a `Refusal`. */
export async function handle<N extends CallableName>(
  server: Server,
  caller: Caller,
  name: N,
  data?: unknown,
): Promise<CallableReply<N>> {
  const input = callableInputs[name].safeParse(data);
  if (!input.success) {
    throw new Refusal('invalid_input');
  }
  return handlers[name](server, caller, input.data as CallableInput<N>);
}
