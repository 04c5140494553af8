import { storesOf } from './accountStores';
import type { Copied } from './copy/contents';
import { createDeviceCopy } from './copy/deviceCopy';
import { loadFirstScreen } from './copy/loading';
import { startSync } from './copy/sync';
import { openShop } from './credits';
import { debriefActions } from './debriefActions';
import { emailActions } from './emailActions';
import { pendingFields } from './history/entry';
import { createHistory } from './history/history';
import { derived, emitter, observable } from './observable';
import { createCourier, type News } from './outbox/courier';
import { openOutbox } from './outbox/outbox';
import type { Billing, Device } from './platform';
import { releaseTakes } from './recording/releaseTakes';
import { openTakes } from './recording/takes';
import type { Server } from './server/server';

interface Parts {
  server: Server;
  device: Device;
  billing?: Billing;
  ensureProfile(): Promise<void>;
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** All that runs for a signed-in user. It opens from the phone's storage alone. */
export async function openAccount(
  { uid, email }: { uid: string; email: string },
  { server, device, billing, ensureProfile }: Parts,
) {
  const { call } = server;
  const { files } = device;
  const stores = storesOf(uid, device);
  const copy = createDeviceCopy(stores.copy);
  const [loadRest, takes, outbox] = await Promise.all([
    loadFirstScreen(copy, stores.copy),
    openTakes(stores.takes, files),
    openOutbox(stores.outbox),
  ]);

  const lifetime = new AbortController();
  const connected = observable(true);
  const wakeUps = emitter();
  const news = emitter<News>();
  const shop = billing && openShop(billing, outbox);

  /** Fetches one document into the copy, without waiting for a listener. */
  async function refresh(collection: Copied, id: string): Promise<boolean> {
    const document = await server.get(collection, id);
    await copy.save(collection, document ? [document] : []);
    return document !== null;
  }

  function wake() {
    wakeUps.emit();
    outbox.wake();
  }

  const parts = { call, copy, takes, outbox, refresh, connected };
  outbox.start(
    createCourier({ ...parts, server, files, billing, announce: news.emit }),
  );
  void shop?.collectUnfinished();

  const profile = derived([copy, outbox], () => {
    const stored = copy.get().profiles.get(uid);
    return stored && { ...stored, ...pendingFields(outbox.get(), 'profiles') };
  });

  let balance = profile.get()?.credits;
  const stops = [
    releaseTakes(parts),
    copy.subscribe(() => {
      const before = balance;
      balance = profile.get()?.credits;
      return balance === before ? outbox.sendDue() : outbox.wake();
    }),
    device.onForeground(active => active && wake()),
    device.onConnectivity(isConnected => {
      const isBack = isConnected && !connected.get();
      connected.set(isConnected);
      if (isBack) {
        void server.reconnect();
        wake();
      }
    }),
  ];

  return {
    uid,
    email,
    profile,
    takes,
    outbox,
    shop,
    news,
    connected,
    wake,
    history: createHistory(parts),
    debriefs: debriefActions(parts),
    emails: emailActions(parts),
    purchases: derived([copy], () => copy.get().purchases),
    patterns: derived([copy], () => copy.get().patternReports.get(uid)),
    sync: startSync({
      copy,
      store: stores.copy,
      server,
      loadRest,
      ensureProfile,
      wakeUps,
      signal: lifetime.signal,
    }),

    setDisplayName: (displayName: string) =>
      outbox.edit({ collection: 'profiles', id: uid, fields: { displayName } }),
    hasUnsent: () => takes.get().size > 0 || outbox.get().length > 0,
    refreshPatterns: () => call('refreshPatterns', null),
    exportData: () => call('exportData', null),

    async close() {
      lifetime.abort();
      stops.forEach(stop => stop());
      await Promise.all([outbox.close(), copy.close()]);
    },
  };
}
