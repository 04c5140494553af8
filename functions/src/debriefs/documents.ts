import type { CallableInput } from '../../../domain/callables';
import type { Debrief, Profile } from '../../../domain/documents';
import { assembleEmail } from '../analysis';
import { created } from '../database';
import type { WriteUp } from './writeUp';

type Addressed = Pick<Debrief, 'id' | 'interviewerName'>;

export const newDebrief = (
  profile: Profile,
  { debriefId, details, partSizes }: CallableInput<'prepareUpload'>,
) => ({
  ...created(debriefId, profile.authUserId),
  ...details,
  userId: profile.id,
  status: 'uploading' as const,
  errorCode: null,
  creditCharged: false,
  audioPath: null,
  durationSec: null,
  partSizes,
  skippedParts: 0,
  run: 0,
  deadline: null,
  transcript: null,
  notes: '',
  doneFollowUps: [],
});

export const newAnalysis = (
  profile: Profile,
  debrief: Addressed,
  { analysis }: WriteUp,
) => ({
  ...created(debrief.id, profile.authUserId),
  debriefId: debrief.id,
  ...analysis,
});

/** The names come from the transaction that writes it, since they can change while a model works. */
export function emailText(
  { displayName }: Profile,
  { interviewerName }: Addressed,
  draft: WriteUp['email']['draft'],
) {
  const drafted = assembleEmail(draft, { interviewerName, displayName });
  return { subject: drafted.subject, body: drafted.body, drafted };
}

export const newEmail = (
  profile: Profile,
  debrief: Addressed,
  { email: { draft, talkingPoints, language } }: WriteUp,
) => ({
  ...created(debrief.id, profile.authUserId),
  ...emailText(profile, debrief, draft),
  debriefId: debrief.id,
  talkingPoints,
  language,
  regenerations: 0,
  status: 'draft' as const,
  sentAt: null,
});
