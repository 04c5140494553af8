import { disableNetwork, getFirestore } from 'firebase/firestore';
import { observable } from '../../../services/observable';
import type { Device } from '../../../services/platform';
import { firebase, ports } from '../firebase';

const KEY = 'afterword.offline';
const FIREBASE_PORTS = [ports.auth, ports.firestore, ports.functions];

/** The panel's aeroplane mode. It lasts through a reload, as a phone's does. */
export const offline = observable(sessionStorage.getItem(KEY) === 'true');

function applySwitch() {
  sessionStorage.setItem(KEY, String(offline.get()));
  if (offline.get()) {
    // The app turns it on again itself when it hears that it is connected.
    void disableNetwork(getFirestore(firebase.app));
  }
}
applySwitch();
offline.subscribe(applySwitch);

export function requireNetwork() {
  if (offline.get()) {
    throw new TypeError('The dev panel has switched the network off');
  }
}

const realFetch = window.fetch;
window.fetch = async (resource, options) => {
  const url = resource instanceof Request ? resource.url : resource;
  if (FIREBASE_PORTS.includes(Number(new URL(url, location.href).port))) {
    requireNetwork();
  }
  return realFetch(resource, options);
};

export const onConnectivity: Device['onConnectivity'] = listener => {
  const report = () => listener(navigator.onLine && !offline.get());
  const events = new AbortController();
  window.addEventListener('online', report, { signal: events.signal });
  window.addEventListener('offline', report, { signal: events.signal });
  events.signal.addEventListener('abort', offline.subscribe(report));
  report();
  return () => events.abort();
};
