import type { DeviceCopy } from '../copy/deviceCopy';
import { derived, sameItems, type Observable } from '../observable';
import { lacksCredit } from '../outbox/creditQueue';
import { laneOf, type Item } from '../outbox/jobs';
import type { Outbox } from '../outbox/outbox';
import type { Takes } from '../recording/takes';
import { entryFrom, type Entry, type Sources } from './entry';
import { newestFirst } from './order';

interface Parts {
  copy: DeviceCopy;
  takes: Takes;
  outbox: Outbox;
  connected: Observable<boolean>;
}

/**
 * Every debrief, newest first. An entry stays the same object until one of its
 * own sources changes, so rows and the search index can be kept.
 */
export function createHistory({
  copy,
  takes,
  outbox,
  connected,
}: Parts): Observable<Entry[]> {
  let known = new Map<string, { inputs: unknown[]; entry: Entry | null }>();

  function obstacleTo(pending: Item[]): Sources['obstacle'] {
    if (pending.length > 0 && !connected.get()) {
      return 'offline';
    }
    const waits = (item: Item) => lacksCredit(item, outbox.get(), copy.get());
    return pending.some(waits) ? 'noCredit' : null;
  }

  function lookUp(id: string) {
    const { debriefs, analyses, followUpEmails } = copy.get();
    const pending = outbox.get().filter(item => laneOf(item.job) === id);
    const sources = {
      take: takes.get().get(id),
      debrief: debriefs.get(id),
      analysis: analyses.get(id),
      email: followUpEmails.get(id),
      obstacle: obstacleTo(pending),
    };
    const inputs = [...Object.values(sources), ...pending];
    const last = known.get(id);
    return last && sameItems(last.inputs, inputs)
      ? last
      : { inputs, entry: entryFrom({ ...sources, pending }) };
  }

  return derived([copy, takes, outbox, connected], () => {
    const { debriefs, deletions } = copy.get();
    const ids = [...debriefs.keys(), ...takes.get().keys()];
    known = new Map(
      ids.filter(id => !deletions.has(id)).map(id => [id, lookUp(id)]),
    );
    return [...known.values()]
      .flatMap(({ entry }) => entry ?? [])
      .sort(newestFirst);
  });
}
