import { Refusal } from '../../domain/refusals';
import type { Services } from '../platform';
import { callerFor } from './callables';
import { firestoreListeners } from './listeners';
import { firestoreRequests } from './requests';
import type { Server } from './server';

export function firebaseServer(
  { app, auth }: Services['firebase'],
  uid: string,
): Server {
  const call = callerFor(app);
  const { get, update, page } = firestoreRequests(app, uid);
  const { listen, reconnect } = firestoreListeners(app, uid);

  /** Work that outlives a sign-out must not go out under the next user's token. */
  async function asOwner<T>(request: () => Promise<T>): Promise<T> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== uid) {
      throw new Refusal('unauthenticated');
    }
    return request();
  }

  return {
    call: (name, input) => asOwner(() => call(name, input)),
    get: (...args) => asOwner(() => get(...args)),
    update: edit => asOwner(() => update(edit)),
    page: (...args) => asOwner(() => page(...args)),
    listen: (...args) => asOwner(() => listen(...args)),
    reconnect,
  };
}
