import { documentSchemas, type Documents } from '../../domain/documents';
import { observable } from '../observable';
import type { KeyValueStore } from '../platform';
import type { Fetched } from '../server/server';
import { decode, encode } from '../storedValues';
import { oneAtATime } from '../timing';
import {
  changed,
  isNews,
  keyOf,
  NO_CONTENTS,
  OF_A_DEBRIEF,
  type Copied,
} from './contents';

export type DeviceCopy = ReturnType<typeof createDeviceCopy>;

/** The user's documents on the phone. Memory shows only what storage already holds. */
export function createDeviceCopy(store: KeyValueStore) {
  const contents = observable(NO_CONTENTS);
  const inTurn = oneAtATime();
  let closed = false;

  /** Nothing may land after sign-out has wiped the store. */
  const writing = <T>(task: () => Promise<T>) =>
    inTurn(() =>
      closed ? Promise.reject(new Error('The device copy is closed')) : task(),
    );

  async function drop(collection: Copied, ids: string[]) {
    if (ids.length > 0) {
      await store.removeMany(ids.map(id => keyOf(collection, id)));
      const gone = ids.map((id): [string, undefined] => [id, undefined]);
      contents.set(changed(contents.get(), collection, gone));
    }
  }

  async function save<C extends Copied>(collection: C, answer: Fetched[]) {
    const news = answer
      .filter(document => isNews(contents.get(), collection, document))
      .map(({ id, data }): [string, Documents[C] | undefined] => [
        id,
        documentSchemas[collection].safeParse(data).data,
      ]);
    if (news.length === 0) {
      return;
    }
    if (collection === 'deletions') {
      // The documents go first: a deletion that is not yet stored comes again.
      const ids = news.map(([id]) => id);
      await Promise.all(OF_A_DEBRIEF.map(part => drop(part, ids)));
    }
    // What this version cannot read is stored as damaged, to be fetched again.
    await store.setMany(
      Object.fromEntries(
        news.map(([id, document]) => [keyOf(collection, id), encode(document)]),
      ),
    );
    contents.set(changed(contents.get(), collection, news));
  }

  return {
    get: contents.get,
    subscribe: contents.subscribe,

    /** Brings stored documents into memory, and gives the ids of damaged ones. */
    load: <C extends Copied>(collection: C, ids: string[]) =>
      inTurn(async () => {
        const texts = await store.getMany(ids.map(id => keyOf(collection, id)));
        const read = ids.map((id): [string, Documents[C] | undefined] => [
          id,
          decode(texts[keyOf(collection, id)], documentSchemas[collection]),
        ]);
        contents.set(changed(contents.get(), collection, read));
        return read.filter(([, document]) => !document).map(([id]) => id);
      }),

    save: (collection: Copied, answer: Fetched[]) =>
      writing(() => save(collection, answer)),

    /** For an answer that holds the whole collection. */
    replace: (collection: Copied, answer: Fetched[]) =>
      writing(async () => {
        await save(collection, answer);
        const held = [...contents.get()[collection].keys()];
        await drop(
          collection,
          held.filter(id => !answer.some(document => document.id === id)),
        );
      }),

    drop: (collection: Copied, id: string) =>
      writing(() => drop(collection, [id])),

    /** Stores bookkeeping, such as cursors, after the documents saved before it. */
    note: (values: Record<string, string>) =>
      writing(() => store.setMany(values)),

    close: () =>
      inTurn(async () => {
        closed = true;
      }),
  };
}
