import type { DeviceCopy } from '../copy/deviceCopy';
import type { Outbox } from '../outbox/outbox';
import type { Unsubscribe } from '../platform';
import type { Takes } from './takes';

interface Parts {
  takes: Takes;
  copy: DeviceCopy;
  outbox: Outbox;
}

/** Removes a take from the phone once the server has its audio, or it is deleted. */
export function releaseTakes({ takes, copy, outbox }: Parts): Unsubscribe {
  const isSpent = (id: string) =>
    copy.get().debriefs.get(id)?.audioPath ||
    copy.get().deletions.has(id) ||
    outbox
      .get()
      .some(({ job }) => job.kind === 'delete' && job.debriefId === id);

  // One that cannot be removed now is still spent at the next change.
  const release = () =>
    Promise.allSettled(
      [...takes.get().keys()].filter(isSpent).map(takes.remove),
    );

  void release();
  const stops = [copy.subscribe(release), outbox.subscribe(release)];
  return () => stops.forEach(stop => stop());
}
