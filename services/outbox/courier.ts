import { MAX_LENGTH } from '../../domain/limits';
import { isRefusal, Refusal } from '../../domain/refusals';
import type { Copied } from '../copy/contents';
import type { DeviceCopy } from '../copy/deviceCopy';
import { pendingFields } from '../history/entry';
import type { AudioFiles, Billing } from '../platform';
import type { Takes } from '../recording/takes';
import type { Server } from '../server/server';
import { lacksCredit } from './creditQueue';
import { hasStarted, laneOf, type Job, type JobOf } from './jobs';
import type { Courier, Outbox } from './outbox';
import { uploadTake } from './upload';

/** What the user should hear about, whichever screen is open. */
export type News =
  { kind: 'editUndone' } | { kind: 'credited'; credits: number };

interface Parts {
  server: Server;
  refresh(collection: Copied, id: string): Promise<boolean>;
  copy: DeviceCopy;
  takes: Takes;
  outbox: Outbox;
  files: AudioFiles;
  billing: Billing | undefined;
  announce(news: News): void;
}

/** Knows how each kind of job reaches the server, and when it has. */
export function createCourier(parts: Parts): Courier {
  const { server, refresh, copy, takes, outbox, files, billing, announce } =
    parts;

  const { call } = server;

  async function analyse(job: JobOf<'analyse'>, signal: AbortSignal) {
    const { debriefId } = job;
    const debrief = () => copy.get().debriefs.get(debriefId);
    const isTaken = () => hasStarted(job, debrief());
    if (isTaken()) {
      return;
    }
    const take = takes.get().get(debriefId);
    if (take && !debrief()?.audioPath) {
      await uploadTake(take, { call, files, takes }, signal);
    }
    if (signal.aborted) {
      throw new Refusal('unreachable');
    }
    // The reply comes only when the whole run is over. The copy tells sooner.
    await new Promise<unknown>((resolve, reject) => {
      const stop = copy.subscribe(() => isTaken() && resolve(undefined));
      call('startAnalysis', { debriefId })
        .then(() => isTaken() || refresh('debriefs', debriefId))
        .then(resolve, reject)
        .finally(stop);
    });
    if (!isTaken()) {
      // An earlier run still holds the debrief, until its deadline at most.
      throw new Refusal('server_error');
    }
  }

  function getCurrentNotes(debriefId: string): string {
    const items = outbox.get().filter(item => laneOf(item.job) === debriefId);
    const unsentNotes = pendingFields(items, 'debriefs').notes;
    return unsentNotes ?? copy.get().debriefs.get(debriefId)?.notes ?? '';
  }

  async function deleteReplacedDebrief({
    debriefId,
    replaces,
  }: JobOf<'analyse'>) {
    const old = replaces ? copy.get().debriefs.get(replaces) : undefined;
    if (old?.status !== 'failed') {
      return;
    }
    const currentNotes = getCurrentNotes(debriefId);
    // A repeated delivery finds `old.notes` already merged.
    if (!currentNotes.includes(old.notes)) {
      const notes = [old.notes, currentNotes].filter(Boolean).join('\n\n');
      if (notes.length > MAX_LENGTH.notes) {
        // Keeps the failed debrief, because deleting it would lose its notes.
        return;
      }
      await outbox.edit({
        collection: 'debriefs',
        id: debriefId,
        fields: { notes },
      });
    }
    await outbox.add({ kind: 'delete', debriefId: old.id });
  }

  async function redeem({ receipt }: JobOf<'receipt'>) {
    const { purchaseId } = await call('verifyPurchase', { receipt });
    await refresh('purchases', purchaseId);
    const purchase = copy.get().purchases.get(purchaseId);
    if (!purchase) {
      throw new Refusal('server_error');
    }
    await refresh('profiles', purchase.authUserId);
    await billing?.finish(receipt);
    announce({ kind: 'credited', credits: purchase.credits });
  }

  async function deliver(job: Job, signal: AbortSignal): Promise<unknown> {
    switch (job.kind) {
      case 'analyse':
        await analyse(job, signal);
        return deleteReplacedDebrief(job);
      case 'edit':
        await server.update(job.edit);
        return refresh(job.edit.collection, job.edit.id);
      case 'delete':
        await call('deleteDebrief', { debriefId: job.debriefId });
        return refresh('deletions', job.debriefId);
      case 'receipt':
        return redeem(job);
    }
  }

  return {
    async deliver(job, signal) {
      try {
        await deliver(job, signal);
      } catch (error) {
        // A debrief that was deleted on another phone leaves nothing to do.
        const isGone =
          isRefusal(error, 'deleted', 'not_found') &&
          (await refresh('deletions', laneOf(job)));
        if (!isGone) {
          throw error;
        }
      }
    },
    mustWait: (item, all) => lacksCredit(item, all, copy.get()),
    isObsolete: job => copy.get().deletions.has(laneOf(job)),
    onUndone: () => announce({ kind: 'editUndone' }),
  };
}
