import { Refusal } from '../../domain/refusals';
import { laneOf } from './jobs';
import type { Outbox } from './outbox';

/** Sends one lane now. Resolves when it is empty, and rejects at its first failure. */
export function flush(outbox: Outbox, lane: string): Promise<void> {
  outbox.wake();
  return new Promise((resolve, reject) => {
    const stop = outbox.subscribe(check);
    check();

    function check() {
      const first = outbox.get().find(item => laneOf(item.job) === lane);
      if (!first) {
        stop();
        resolve();
      } else if (first.trouble && !['due', 'sending'].includes(first.phase)) {
        stop();
        reject(new Refusal(first.trouble));
      }
    }
  });
}
