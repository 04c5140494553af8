import type { Unsubscribe } from './platform';

export interface Events<T> {
  subscribe(listener: (event: T) => void): Unsubscribe;
}

/** The shape that React's `useSyncExternalStore` reads. */
export interface Observable<T> extends Events<void> {
  get(): T;
}

export function emitter<T = void>() {
  const listeners = new Set<(event: T) => void>();
  return {
    emit: (event: T) => [...listeners].forEach(listener => listener(event)),
    subscribe(listener: (event: T) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function observable<T>(initial: T) {
  const changes = emitter();
  let value = initial;
  return {
    get: () => value,
    subscribe: changes.subscribe,
    set(next: T) {
      if (next !== value) {
        value = next;
        changes.emit();
      }
    },
  };
}

export const sameItems = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Computes again only when it is read after one of its sources has changed. */
export function derived<T>(
  sources: Observable<unknown>[],
  compute: () => T,
): Observable<T> {
  let last: { inputs: unknown[]; value: T } | undefined;
  return {
    get() {
      const inputs = sources.map(source => source.get());
      if (!last || !sameItems(last.inputs, inputs)) {
        last = { inputs, value: compute() };
      }
      return last.value;
    },
    subscribe(listener) {
      const stops = sources.map(source => source.subscribe(listener));
      return () => stops.forEach(stop => stop());
    },
  };
}
