import { newestFirst } from '../history/order';
import type { KeyValueStore } from '../platform';
import { yieldToEventLoop, chunks } from '../timing';
import { idsIn, keyOf, SMALL, type Copied } from './contents';
import type { DeviceCopy } from './deviceCopy';

export interface Damaged {
  collection: Copied;
  id: string;
}

const FIRST_SCREEN = 20;
const CHUNK = 100;
const LONG_TEXTS = ['followUpEmails', 'analyses'] as const;

/**
 * Reads what the first screen needs. The long texts, nine tenths of the bytes,
 * are left to the function that this gives, which lists what is damaged.
 */
export async function loadFirstScreen(copy: DeviceCopy, store: KeyValueStore) {
  const keys = await store.getAllKeys();
  const unread = new Set(keys);
  const damaged: Damaged[] = [];

  async function load(collection: Copied, ids = idsIn(collection, keys)) {
    const wanted = ids.filter(id => unread.has(keyOf(collection, id)));
    const unreadable = await copy.load(collection, wanted);
    wanted.forEach(id => unread.delete(keyOf(collection, id)));
    damaged.push(...unreadable.map(id => ({ collection, id })));
  }
  const loadTexts = (ids?: string[]) =>
    Promise.all(LONG_TEXTS.map(collection => load(collection, ids)));

  await Promise.all([...SMALL, 'debriefs' as const].map(name => load(name)));
  const ids = [...copy.get().debriefs.values()]
    .sort(newestFirst)
    .map(debrief => debrief.id);
  await loadTexts(ids.slice(0, FIRST_SCREEN));

  return async function loadRest(): Promise<Damaged[]> {
    await load('deletions');
    for (const chunk of chunks(ids.slice(FIRST_SCREEN), CHUNK)) {
      await yieldToEventLoop();
      await loadTexts(chunk);
    }
    // Those whose debrief is damaged or has not arrived yet.
    await loadTexts();
    return damaged;
  };
}
