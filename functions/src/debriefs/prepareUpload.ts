import { isDeepStrictEqual } from 'node:util';
import type { CallableInput } from '../../../domain/callables';
import { LINK_LIFETIME_MS, TAKE } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusals';
import { changeAccount } from '../accounts/caller';
import { costlyCalls } from '../quotas';
import type { Server } from '../server';
import { debriefRefs, ownDebrief } from './access';
import { partPath } from './audioPaths';
import { newDebrief } from './documents';

function checkSizes(partSizes: number[]) {
  const bytes = partSizes.reduce((sum, size) => sum + size, 0);
  if (partSizes.length > TAKE.maxParts) {
    throw new Refusal('too_many_parts');
  }
  if (bytes > TAKE.maxBytes) {
    throw new Refusal('take_too_large');
  }
  if (bytes === 0) {
    throw new Refusal('empty_audio');
  }
}

export async function prepareUpload(
  server: Server,
  uid: string,
  input: CallableInput<'prepareUpload'>,
) {
  const { debriefId, partSizes } = input;
  checkSizes(partSizes);
  const quota = costlyCalls(server, uid);

  const debrief = await changeAccount(
    server,
    uid,
    [quota.ref, ...debriefRefs(server, debriefId)],
    (tx, profile, [counter, ...found]) => {
      if (found.some(Boolean)) {
        return ownDebrief(uid, ...found);
      }
      const fresh = newDebrief(profile, input);
      quota.spend(tx, counter);
      tx.create(server.db.debriefs.doc(debriefId), fresh);
      return fresh;
    },
  );
  if (!isDeepStrictEqual(debrief.partSizes, partSizes)) {
    throw new Refusal('sizes_changed');
  }
  if (debrief.audioPath) {
    return { uploads: [] };
  }

  const expires = server.now() + LINK_LIFETIME_MS;
  const uploads = await Promise.all(
    partSizes.map((size, index) =>
      server.audio.uploadLink(partPath(debrief, index), size, expires),
    ),
  );
  return { uploads };
}
