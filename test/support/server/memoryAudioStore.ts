/** An `AudioStore` whose `put` answers an upload link as the bucket would. */
export function memoryAudioStore() {
  const files = new Map<string, Uint8Array>();
  const under = folder =>
    [...files.keys()].filter(path => path.startsWith(`${folder}/`));

  return {
    files,
    under,
    uploadLink: async (path, size, expires) => ({
      url: `memory:${path}?size=${size}&expires=${expires}`,
      headers: {},
    }),
    playbackLink: async (path, expires) => `memory:${path}?expires=${expires}`,
    read: async path => files.get(path) ?? null,
    async write(path, audio) {
      files.set(path, audio);
    },
    async removeFolder(folder) {
      under(folder).forEach(path => files.delete(path));
    },

    put({ url }, bytes, now = Date.now()) {
      const { pathname, searchParams } = new URL(url);
      if (
        now > Number(searchParams.get('expires')) ||
        bytes.length !== Number(searchParams.get('size'))
      ) {
        return 400;
      }
      if (files.has(pathname)) {
        return 412;
      }
      files.set(pathname, bytes);
      return 200;
    },
  };
}
