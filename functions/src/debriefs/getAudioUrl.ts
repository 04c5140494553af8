import type { CallableInput } from '../../../domain/callables';
import type { Profile } from '../../../domain/documents';
import { LINK_LIFETIME_MS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusals';
import type { Server } from '../server';
import { readOwnDebrief } from './access';

export async function getAudioUrl(
  server: Server,
  { authUserId: uid }: Profile,
  { debriefId }: CallableInput<'getAudioUrl'>,
) {
  const { audioPath } = await readOwnDebrief(server, uid, debriefId);
  if (!audioPath) {
    throw new Refusal('not_ready');
  }
  const expires = server.now() + LINK_LIFETIME_MS;
  return { url: await server.audio.playbackLink(audioPath, expires) };
}
