import type { CallableInput } from '../../../domain/callables';
import {
  storedDetailsSchema,
  type FollowUpEmail,
  type Profile,
} from '../../../domain/documents';
import { MAX_REGENERATIONS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusals';
import { changeAccount, spendCostlyCall } from '../accounts/caller';
import { draftEmail } from '../analysis';
import { touched } from '../database';
import { refuseAs } from '../errors';
import type { Server } from '../server';
import { debriefRefs, ownDebrief, readOwnDebrief } from './access';
import { emailText } from './documents';

function redraftable(email?: FollowUpEmail): FollowUpEmail {
  if (!email) {
    throw new Refusal('not_ready');
  }
  if (email.regenerations >= MAX_REGENERATIONS) {
    throw new Refusal('regeneration_limit');
  }
  return email;
}

export async function regenerateEmail(
  server: Server,
  { authUserId: uid }: Profile,
  { debriefId }: CallableInput<'regenerateEmail'>,
) {
  const ref = server.db.followUpEmails.doc(debriefId);
  const debrief = await readOwnDebrief(server, uid, debriefId);
  const previous = redraftable((await ref.get()).data());
  await spendCostlyCall(server, uid);

  const draft = await draftEmail(server.models, {
    details: storedDetailsSchema.parse(debrief),
    talkingPoints: previous.talkingPoints,
    language: previous.language,
    previousBody: previous.drafted.body,
  }).catch(refuseAs('model_failed'));

  // Counted only with its result, so the limit is checked again against calls that came between.
  await changeAccount(
    server,
    uid,
    [ref, ...debriefRefs(server, debriefId)],
    (tx, profile, [email, ...found]) => {
      tx.update(ref, {
        ...emailText(profile, ownDebrief(uid, ...found), draft),
        regenerations: redraftable(email).regenerations + 1,
        ...touched,
      });
    },
  );
}
