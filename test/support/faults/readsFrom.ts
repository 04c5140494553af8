import { fetched } from '../../../services/server/snapshots';

/** A phone's reads of the emulator. Its listeners hear only when they are told to, so they lag. */
export function readsFrom({ uid, server: { firestore } }) {
  const listeners = new Set();

  async function newestIn(collection) {
    const { docs } = await firestore
      .collection(collection)
      .where('authUserId', '==', uid)
      .get();
    return docs.map(fetched).sort((a, b) => b.updatedAt - a.updatedAt);
  }

  return {
    async get(collection, id) {
      const snapshot = await firestore.doc(`${collection}/${id}`).get();
      return snapshot.exists ? fetched(snapshot) : null;
    },
    page: async collection => ({
      documents: await newestIn(collection),
      next: null,
    }),
    listen: ({ collection, updatedAfter = 0 }, onAnswer, signal) =>
      new Promise((resolve, reject) => {
        async function answer() {
          const all = await newestIn(collection);
          onAnswer(all.filter(held => held.updatedAt > updatedAfter)).catch(
            reject,
          );
        }
        listeners.add(answer);
        signal.addEventListener('abort', () =>
          resolve(listeners.delete(answer)),
        );
      }),
    answerListeners: () => Promise.all([...listeners].map(answer => answer())),
  };
}
