import { Refusal } from '../domain/refusals';

/** Gives a runner that starts each task once the one before it has settled. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

export const backoffMs = (failures: number): number =>
  Math.min(500 * 2 ** failures, 30_000);

/** On a weak signal a request can hang for ever without failing. */
export function withDeadline<T>(request: Promise<T>, ms: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('unreachable')), ms);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves in a later task, so that pending input, rendering and I/O can run. */
export const yieldToEventLoop = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

export function chunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
