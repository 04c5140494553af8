import type { Device } from './platform';
import { openTakes } from './recording/takes';

/** Each account has stores of its own, so no other can see or send what is in them. */
export const storesOf = (uid: string, device: Device) => ({
  copy: device.openStore(`copy-${uid}`),
  takes: device.openStore(`takes-${uid}`),
  outbox: device.openStore(`outbox-${uid}`),
});

/** For sign-out: what the server holds goes, and what is unsent stays. */
export const wipeCopy = (uid: string, device: Device) =>
  storesOf(uid, device).copy.clear();

export async function wipeAll(uid: string, device: Device) {
  const stores = storesOf(uid, device);
  const takes = await openTakes(stores.takes, device.files);
  await Promise.all([...takes.get().keys()].map(takes.remove));
  await Promise.all(Object.values(stores).map(store => store.clear()));
}
