import type { Events } from '../observable';
import { backoffMs } from '../timing';

interface Options {
  /** Cuts a back-off short. */
  wakeUps: Events<void>;
  signal: AbortSignal;
  onWake(): void;
  onFailure(error: unknown): void;
}

function rest(ms: number, { wakeUps, signal, onWake }: Options) {
  return new Promise<void>(resolve => {
    const timer = setTimeout(end, ms);
    const unsubscribe = wakeUps.subscribe(() => {
      onWake();
      end();
    });
    signal.addEventListener('abort', end);

    function end() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', end);
      resolve();
    }
  });
}

/** Repeats an attempt until it succeeds, or gives undefined once `signal` aborts. */
export async function keepTrying<T>(
  attempt: (signal: AbortSignal) => Promise<T>,
  options: Options,
): Promise<T | undefined> {
  const { signal, onFailure } = options;
  for (let failures = 1; !signal.aborted; failures++) {
    const current = new AbortController();
    const endAttempt = () => current.abort();
    signal.addEventListener('abort', endAttempt);
    try {
      return await attempt(current.signal);
    } catch (error) {
      onFailure(error);
    } finally {
      signal.removeEventListener('abort', endAttempt);
      endAttempt();
    }
    if (!signal.aborted) {
      await rest(backoffMs(failures), options);
    }
  }
  return undefined;
}
