import { isRefusal } from '../../domain/refusals';
import { observable, type Events } from '../observable';
import type { KeyValueStore } from '../platform';
import type { Fetched, Server } from '../server/server';
import { GROWING, SMALL, type Copied } from './contents';
import type { DeviceCopy } from './deviceCopy';
import { follow } from './follow';
import { keepTrying } from './keepTrying';
import type { Damaged } from './loading';

/** `complete` once the copy holds all that the server had; else why not yet. */
export type SyncState = 'complete' | 'loading' | 'offline' | 'error';

interface Parts {
  copy: DeviceCopy;
  store: KeyValueStore;
  server: Server;
  loadRest(): Promise<Damaged[]>;
  ensureProfile(): Promise<void>;
  wakeUps: Events<void>;
  signal: AbortSignal;
}

export function startSync(parts: Parts) {
  const { copy, store, server, loadRest, ensureProfile } = parts;
  const state = observable<SyncState>('loading');
  const unfinished = new Map<string, SyncState>(
    ['stored', ...GROWING].map(task => [task, 'loading']),
  );

  function report(task: string, progress: SyncState) {
    if (progress === 'complete') {
      unfinished.delete(task);
    } else if (unfinished.has(task)) {
      unfinished.set(task, progress);
    }
    const all = [...unfinished.values()];
    const worstFirst = ['error', 'offline', 'loading'] as const;
    state.set(worstFirst.find(worst => all.includes(worst)) ?? 'complete');
  }

  const run = <T>(task: string, attempt: (signal: AbortSignal) => Promise<T>) =>
    keepTrying(attempt, {
      ...parts,
      onWake: () => report(task, 'loading'),
      onFailure(error) {
        const offline = isRefusal(error, 'unreachable');
        report(task, offline ? 'offline' : 'error');
      },
    });

  async function mend({ collection, id }: Damaged) {
    const document = await server.get(collection, id);
    await (document
      ? copy.save(collection, [document])
      : copy.drop(collection, id));
  }

  async function takeWhole(collection: Copied, answer: Fetched[]) {
    await copy.replace(collection, answer);
    if (collection === 'profiles' && answer.length === 0) {
      await ensureProfile();
    }
  }

  for (const collection of SMALL) {
    void run(collection, signal =>
      server.listen({ collection }, all => takeWhole(collection, all), signal),
    );
  }

  // Changes are judged against what is stored, so that is read first.
  void run('stored', loadRest).then((damaged = []) => {
    void run('stored', async () => {
      await Promise.all(damaged.map(mend));
      report('stored', 'complete');
    });
    for (const collection of GROWING) {
      const onComplete = () => report(collection, 'complete');
      void run(collection, signal =>
        follow(collection, { copy, store, server, signal, onComplete }),
      );
    }
  });

  return { get: state.get, subscribe: state.subscribe };
}
