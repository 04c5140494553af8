import { emitter } from '../../../services/observable';

/** A phone in memory. Opening the app on the same one again is a restart. */
export function fakeDevice() {
  const stores = new Map();
  const files = new Map();
  const connectivity = emitter();
  const foreground = emitter();
  let recording = null;

  const storeNamed = name =>
    stores.get(name) ?? stores.set(name, new Map()).get(name);

  function needSpace() {
    if (phone.isDiskFull) {
      throw new Error('No space left on device');
    }
  }

  const device = {
    openStore(name) {
      const values = storeNamed(name);
      return {
        getAllKeys: async () => [...values.keys()],
        getMany: async keys =>
          Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
        async setMany(entries) {
          needSpace();
          Object.entries(entries).forEach(entry => values.set(...entry));
        },
        removeMany: async keys => keys.forEach(key => values.delete(key)),
        clear: async () => values.clear(),
      };
    },
    files: {
      size: async name => files.get(name)?.length ?? 0,
      read: async name => files.get(name),
      async remove(name) {
        files.delete(name);
      },
      upload: jest.fn(async () => 200),
    },
    recorder: {
      start: jest.fn(async (file, onTick) => {
        // Bytes with no index, as in any m4a that is still being written.
        files.set(file, new Uint8Array(64));
        recording = { onTick, elapsedMs: 0 };
      }),
      stop: jest.fn(async () => {
        recording = null;
      }),
    },
    player: { play: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
    microphone: {
      isAllowed: async () => phone.isMicrophoneAllowed,
      request: async () => phone.isMicrophoneAllowed,
      openSettings: jest.fn(async () => {}),
    },
    onConnectivity: connectivity.subscribe,
    onForeground: foreground.subscribe,
    keepAwake: jest.fn(),
    vibrate: jest.fn(),
    copyText: jest.fn(async () => {}),
    openMail: jest.fn(async () => {}),
    hideSplash: jest.fn(),
    DatePicker: () => null,
  };

  const phone = {
    device,
    files,
    storeNamed,
    isDiskFull: false,
    isMicrophoneAllowed: true,
    setConnected: connectivity.emit,
    setForeground: foreground.emit,
    keys: () =>
      [...stores].flatMap(([name, values]) =>
        [...values.keys()].map(key => `${name}/${key}`),
      ),

    /** Needs Jest's fake timers. */
    async speak(seconds, levelDb = -20) {
      for (let tick = 0; tick < seconds * 2 && recording; tick++) {
        recording.elapsedMs += 500;
        recording.onTick({ elapsedMs: recording.elapsedMs, levelDb });
        await jest.advanceTimersByTimeAsync(500);
      }
    },
  };
  return phone;
}
