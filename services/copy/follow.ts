import { z } from 'zod';
import type { KeyValueStore } from '../platform';
import { pageMarkSchema, type PageMark, type Server } from '../server/server';
import { encode, readOne } from '../storedValues';
import type { Copied } from './contents';
import type { DeviceCopy } from './deviceCopy';

/** A write can commit a moment after the server time that it carries. */
const OVERLAP_MS = 5000;

const newestKey = (collection: Copied) => `cursor/${collection}/newest`;
const olderKey = (collection: Copied) => `cursor/${collection}/older`;

interface Cursors {
  /** The server time of the latest change that the copy holds. */
  newest: number;
  /** Where the first sync goes on, or null once it has reached the oldest. */
  older: PageMark | null;
}

async function readCursors(
  store: KeyValueStore,
  collection: Copied,
): Promise<Cursors | undefined> {
  const [newest, older] = await Promise.all([
    readOne(store, newestKey(collection), z.number()),
    readOne(store, olderKey(collection), pageMarkSchema.nullable()),
  ]);
  return newest === undefined || older === undefined
    ? undefined
    : { newest, older };
}

interface Following {
  copy: DeviceCopy;
  store: KeyValueStore;
  server: Server;
  signal: AbortSignal;
  onComplete(): void;
}

/**
 * Keeps one collection up to date until `signal` aborts: a listener for what
 * is new, beside pages backwards through what is old. A cursor is saved only
 * after its documents, so a sync that is cut off misses nothing.
 */
export async function follow(
  collection: Copied,
  { copy, store, server, signal, onComplete }: Following,
): Promise<void> {
  async function begin(): Promise<Cursors> {
    const { documents, next } = await server.page(collection, null);
    const newest = documents[0]?.updatedAt ?? 0;
    await copy.save(collection, documents);
    await copy.note({
      [newestKey(collection)]: encode(newest),
      [olderKey(collection)]: encode(next),
    });
    return { newest, older: next };
  }

  async function pageBackwards(start: PageMark | null) {
    for (let from = start; from;) {
      if (signal.aborted) {
        return;
      }
      const { documents, next } = await server.page(collection, from);
      await copy.save(collection, documents);
      await copy.note({ [olderKey(collection)]: encode(next) });
      from = next;
    }
    onComplete();
  }

  const listenFrom = (newest: number) =>
    server.listen(
      { collection, updatedAfter: newest - OVERLAP_MS },
      async documents => {
        await copy.save(collection, documents);
        const latest = documents[0]?.updatedAt ?? 0;
        if (latest > newest) {
          await copy.note({ [newestKey(collection)]: encode(latest) });
        }
      },
      signal,
    );

  const cursors = (await readCursors(store, collection)) ?? (await begin());
  await Promise.all([listenFrom(cursors.newest), pageBackwards(cursors.older)]);
}
