import { Refusal, remedyFor } from '../../domain/refusals';
import { observable } from '../observable';
import type { KeyValueStore } from '../platform';
import type { Edit } from '../server/server';
import { encode, readAll } from '../storedValues';
import { backoffMs, oneAtATime } from '../timing';
import {
  cancelled,
  combined,
  isRepeat,
  laneOf,
  storedItemSchema,
  type Item,
  type Job,
} from './jobs';

const WAIT_MS = 60_000;
/** An edit is stored at once, and sent when the typing pauses. */
const NEXT_KEYSTROKE_MS = 600;
const UNTRIED = { phase: 'due', failures: 0, trouble: null } as const;

export interface Courier {
  /** Safe to repeat. Resolves only once the device copy shows the result. */
  deliver(job: Job, signal: AbortSignal): Promise<void>;
  mustWait(item: Item, all: readonly Item[]): boolean;
  /** True if the device copy has a deletion for the debrief of `job`. */
  isObsolete(job: Job): boolean;
  onUndone(): void;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

/** All that the server has not confirmed. An item is stored before it is tried. */
export async function openOutbox(store: KeyValueStore) {
  const stored = await readAll(store, storedItemSchema);
  const items = observable<readonly Item[]>(
    stored
      .sort((a, b) => a.number - b.number)
      .map(item => ({ ...item, ...UNTRIED })),
  );
  const inTurn = oneAtATime();
  /** Ends an item's timer or its delivery. */
  const stoppers = new Map<number, () => void>();
  let lastNumber = stored.at(-1)?.number ?? 0;
  let courier: Courier | undefined;

  const laneWith = (job: Job) =>
    items.get().filter(item => laneOf(item.job) === laneOf(job));

  function update({ number }: Item, change: Partial<Item>) {
    items.set(
      items
        .get()
        .map(item => (item.number === number ? { ...item, ...change } : item)),
    );
  }

  function stop({ number }: Item) {
    stoppers.get(number)?.();
    stoppers.delete(number);
  }

  function removeFromMemory(item: Item) {
    stop(item);
    items.set(items.get().filter(other => other.number !== item.number));
  }

  async function removeDeliveredItem(item: Item) {
    await store.removeMany([String(item.number)]);
    removeFromMemory(item);
  }

  /**
   * Removes the items of a deleted debrief, even if storage fails. An item that stays
   * in storage is harmless: the server rejects it with reason `deleted`.
   */
  async function discardItems(obsoleteItems: Item[]) {
    for (const item of obsoleteItems) {
      removeFromMemory(item);
      await store.removeMany([String(item.number)]).catch(() => {});
    }
  }

  function makeDue(due: Item[], change: Partial<Item> = UNTRIED) {
    for (const item of due) {
      stop(item);
      update(item, change);
    }
    sendDue();
  }

  function rest(item: Item, ms: number) {
    stop(item);
    const timer = setTimeout(() => makeDue([item], { phase: 'due' }), ms);
    stoppers.set(item.number, () => clearTimeout(timer));
    update(item, { phase: 'resting' });
  }

  /** Takes its turn with `add`, so that no job changes as it leaves. */
  function sendDue() {
    void inTurn(async () => {
      await discardItems(
        items.get().filter(item => courier?.isObsolete(item.job)),
      );
      for (const item of items.get()) {
        const isFirst = laneWith(item.job)[0]?.number === item.number;
        if (
          item.phase === 'due' &&
          isFirst &&
          courier?.mustWait(item, items.get()) === false
        ) {
          void send(item, courier);
        }
      }
    });
  }

  async function send(item: Item, { deliver, onUndone }: Courier) {
    const delivery = new AbortController();
    stoppers.set(item.number, () => delivery.abort());
    update(item, { phase: 'sending' });
    try {
      await deliver(item.job, delivery.signal).catch(error => {
        // An edit can be made again. A recording or a receipt cannot.
        if (item.job.kind !== 'edit' || remedyOf(error) !== 'never') {
          throw error;
        }
        onUndone();
      });
      if (!delivery.signal.aborted) {
        await inTurn(() => removeDeliveredItem(item));
      }
    } catch (error) {
      if (!delivery.signal.aborted) {
        setBack(item, error);
      }
    }
    sendDue();
  }

  function setBack(item: Item, error: unknown) {
    const failures = item.failures + 1;
    update(item, { failures, trouble: reasonOf(error) });
    const remedy = remedyOf(error);
    if (remedy === 'never') {
      update(item, { phase: 'refused' });
    } else {
      rest(item, remedy === 'wait' ? WAIT_MS : backoffMs(failures));
    }
  }

  async function put(job: Job) {
    const lane = laneWith(job);
    const twin = lane.find(item => isRepeat(item.job, job));
    if (twin) {
      return makeDue(twin.phase === 'sending' ? [] : [twin]);
    }
    const last = lane.at(-1);
    const both = last && last.phase !== 'sending' && combined(last.job, job);
    const entry = both
      ? { number: last.number, job: both }
      : { number: ++lastNumber, job };
    await store.setMany({ [entry.number]: encode(entry) });

    const item = { ...entry, ...UNTRIED };
    stop(item);
    items.set([...items.get().filter(old => old.number !== item.number), item]);
    if (job.kind === 'edit') {
      rest(item, NEXT_KEYSTROKE_MS);
    }
    await discardItems(cancelled(items.get()));
    sendDue();
  }

  await discardItems(cancelled(items.get()));

  return {
    get: items.get,
    subscribe: items.subscribe,

    sendDue,

    /** Resolves once the job is stored. One that is already there is tried again now. */
    add: (job: Job) => inTurn(() => put(job)),

    edit: (edit: Edit) => inTurn(() => put({ kind: 'edit', edit })),

    /** Tries at once whatever is waiting on a timer. */
    wake: () => makeDue(items.get().filter(item => item.phase === 'resting')),

    start(given: Courier) {
      courier = given;
      sendDue();
    },

    close: () =>
      inTurn(async () => {
        courier = undefined;
        items.get().forEach(stop);
      }),
  };
}

const reasonOf = (error: unknown) =>
  error instanceof Refusal ? error.reason : 'server_error';

const remedyOf = (error: unknown) => remedyFor(reasonOf(error));
