/** Returns the names of the recordings in the page's private file system. */
export const listLocalFiles = page =>
  page.evaluate(async () => {
    const directory = await navigator.storage.getDirectory();
    return Array.fromAsync(directory.keys());
  });

/** Returns every AsyncStorage key as `<store name>/<key>`. */
export const listStorageKeys = page =>
  page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });

    const storageKeys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const objectStore = database.transaction(table).objectStore(table);
        const keys = await getResult(objectStore.getAllKeys());
        storageKeys.push(...keys.map(key => `${name}/${key}`));
      }
    }
    // The Firebase SDK stores its own version log, which has no user data.
    return storageKeys.filter(key => !key.startsWith('firebase-heartbeat'));
  });
