import { openAccount } from '../../../services/account';
import { DETAILS } from '../samples';
import { fakeDevice } from './fakeDevice';
import { fakeServer, USER } from './fakeServer';

export const pass = (seconds = 1) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

/** The app's real services between a fake phone and a fake server, on fake timers. */
export function newWorld(billing?) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const phone = fakeDevice();
  const backend = fakeServer();

  const world = {
    phone,
    backend,
    account: null,
    entries: () => world.account.history.get(),
    entry: id => world.entries().find(entry => entry.id === id),

    async launch() {
      await world.account?.close();
      const parts = { server: backend.server, device: phone.device, billing };
      world.account = await openAccount(USER, {
        ...parts,
        ensureProfile: async () => {},
      });
      await pass(0.1);
    },

    async setOnline(isOnline) {
      backend.isReachable = isOnline;
      phone.setConnected(isOnline);
      await pass(0.1);
    },

    async recordAndAnalyse(takeId?) {
      const { takes, debriefs } = world.account;
      const id = takeId ?? (await takes.create(DETAILS));
      phone.files.set(await takes.openPart(id), new Uint8Array(64));
      await takes.closePart(id, 40_000);
      await debriefs.analyse(world.entry(id));
      await pass(0.1);
      return id;
    },
  };
  return world;
}
