import { z } from 'zod';
import type { Debrief } from '../../domain/documents';
import { receiptSchema } from '../../domain/packs';
import type { Reason } from '../../domain/refusals';
import { editSchema } from '../server/server';

const jobSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('analyse'),
    debriefId: z.string(),
    /** The last run known when the user asked. The job is done by a later one. */
    afterRun: z.int(),
    /** The failed debrief that this one was recorded again for. */
    replaces: z.string().nullable(),
  }),
  z.object({ kind: z.literal('edit'), edit: editSchema }),
  z.object({ kind: z.literal('delete'), debriefId: z.string() }),
  z.object({ kind: z.literal('receipt'), receipt: receiptSchema }),
]);
export type Job = z.infer<typeof jobSchema>;
export type JobOf<K extends Job['kind']> = Extract<Job, { kind: K }>;

export const storedItemSchema = z.object({ number: z.int(), job: jobSchema });

export interface Item extends z.infer<typeof storedItemSchema> {
  /** `resting` until its timer or a wake-up; `refused` until the user retries. */
  phase: 'due' | 'sending' | 'resting' | 'refused';
  failures: number;
  /** Why the last try failed. */
  trouble: Reason | null;
}

/** Whether the server has taken the recording on, whatever then came of it. */
export const hasStarted = (job: JobOf<'analyse'>, debrief?: Debrief): boolean =>
  debrief !== undefined &&
  debrief.run > job.afterRun &&
  debrief.status !== 'uploading';

/** Jobs in one lane go in order. Lanes never wait for each other. */
export function laneOf(job: Job): string {
  switch (job.kind) {
    case 'edit':
      return job.edit.id;
    case 'receipt':
      return job.receipt.id;
    default:
      return job.debriefId;
  }
}

/** Whether a job asks for just what an earlier one in its lane does. */
export function isRepeat(earlier: Job, later: Job): boolean {
  return earlier.kind === 'analyse' && later.kind === 'analyse'
    ? earlier.afterRun === later.afterRun
    : earlier.kind === later.kind && later.kind !== 'edit';
}

/** One job that does the work of both, so that typing does not fill the outbox. */
export function combined(earlier: Job, later: Job): Job | undefined {
  if (
    earlier.kind === 'edit' &&
    later.kind === 'edit' &&
    earlier.edit.collection === later.edit.collection
  ) {
    const fields = { ...earlier.edit.fields, ...later.edit.fields };
    return { kind: 'edit', edit: editSchema.parse({ ...later.edit, fields }) };
  }
  return undefined;
}

/** A deletion leaves the rest of its lane with nothing to do. */
export function cancelled(items: readonly Item[]): Item[] {
  const deleted = new Set(
    items.flatMap(({ job }) => (job.kind === 'delete' ? job.debriefId : [])),
  );
  return items.filter(
    ({ job }) => job.kind !== 'delete' && deleted.has(laneOf(job)),
  );
}
