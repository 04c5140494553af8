import type { Analysis, Debrief, FollowUpEmail } from '../../domain/documents';
import type { Details } from '../../domain/inputs';
import type { Reason } from '../../domain/refusals';
import type { Status } from '../../domain/status';
import { hasStarted, type Item } from '../outbox/jobs';
import type { Take } from '../recording/takes';
import type { Edit, EditedFields } from '../server/server';

export type EntryStatus =
  Status | 'draft' | 'queued' | 'waitingForCredit' | 'onOtherPhone';

/** One debrief as screens show it, wherever it is between the phone and the server. */
export interface Entry extends Details {
  id: string;
  createdAt: number;
  status: EntryStatus;
  /** Why the phone could not send it, the last time that it tried. */
  trouble: Reason | null;
  notes: string;
  doneFollowUps: number[];
  take?: Take;
  debrief?: Debrief;
  analysis?: Analysis;
  email?: FollowUpEmail;
}

export interface Sources {
  take?: Take;
  debrief?: Debrief;
  analysis?: Analysis;
  email?: FollowUpEmail;
  /** The debrief's own outbox items. */
  pending: readonly Item[];
  /** What keeps them on the phone. */
  obstacle: 'offline' | 'noCredit' | null;
}

export function pendingFields<C extends Edit['collection']>(
  items: readonly Item[],
  collection: C,
): EditedFields<C> {
  const edits = items.map(({ job }) =>
    job.kind === 'edit' && job.edit.collection === collection
      ? job.edit.fields
      : null,
  );
  return Object.assign({}, ...edits);
}

function sendingStatus(item: Item, obstacle: Sources['obstacle']): EntryStatus {
  if (item.phase === 'refused') {
    return 'failed';
  }
  if (obstacle === 'noCredit' || item.trouble === 'no_credit') {
    return 'waitingForCredit';
  }
  const isHeldUp = obstacle === 'offline' || item.trouble !== null;
  return isHeldUp ? 'queued' : 'uploading';
}

/** The status of a debrief that has no unsent `analyse` job in this outbox. */
function getStatusWithoutJob({ debrief, take }: Sources): EntryStatus {
  if (!debrief) {
    return 'draft';
  }
  if (debrief.status !== 'uploading' || debrief.deadline !== null) {
    return debrief.status;
  }
  // A delayed duplicate of `startAnalysis` can reset `failed` to `uploading`.
  // If the take is on this device, no other device can send it, so it needs Retry.
  return take ? 'failed' : 'onOtherPhone';
}

function statusOf(sources: Sources): Pick<Entry, 'status' | 'trouble'> {
  const { debrief, pending, obstacle } = sources;
  const unsent = pending.find(
    ({ job }) => job.kind === 'analyse' && !hasStarted(job, debrief),
  );
  if (unsent) {
    return { status: sendingStatus(unsent, obstacle), trouble: unsent.trouble };
  }
  return { status: getStatusWithoutJob(sources), trouble: null };
}

/** Shows pending changes as already made. Null for a debrief that is being deleted. */
export function entryFrom(sources: Sources): Entry | null {
  const { take, debrief, analysis, email, pending } = sources;
  const origin = debrief ?? (take && { ...take, ...take.details });
  if (!origin || pending.some(item => item.job.kind === 'delete')) {
    return null;
  }
  return {
    id: origin.id,
    createdAt: origin.createdAt,
    ...detailsOf(origin),
    notes: debrief?.notes ?? '',
    doneFollowUps: debrief?.doneFollowUps ?? [],
    ...pendingFields(pending, 'debriefs'),
    ...statusOf(sources),
    take,
    debrief,
    analysis,
    email: email && { ...email, ...pendingFields(pending, 'followUpEmails') },
  };
}

export const detailsOf = (source: Details): Details => ({
  company: source.company,
  roleTitle: source.roleTitle,
  interviewerName: source.interviewerName,
  interviewerEmail: source.interviewerEmail,
  interviewDate: source.interviewDate,
  stage: source.stage,
});
