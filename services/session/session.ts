import { z } from 'zod';
import { nameSchema } from '../../domain/inputs';
import { isRefusal } from '../../domain/refusals';
import { openAccount, type Account } from '../account';
import { wipeAll, wipeCopy } from '../accountStores';
import { observable } from '../observable';
import type { Billing, Device } from '../platform';
import type { Server } from '../server/server';
import { encode, readOne } from '../storedValues';
import { oneAtATime } from '../timing';
import type { SignIn, User } from './signIn';

const KEY = 'resident';

/** Whose data is on this phone. `closing` is the stored intent to wipe all of it. */
const residentSchema = z.object({
  uid: z.string(),
  email: z.string(),
  closing: z.boolean(),
});
type Resident = z.infer<typeof residentSchema>;

export type SessionState =
  | { phase: 'starting' | 'signedOut' }
  | { phase: 'signedIn'; account: Account }
  | { phase: 'broken'; error: unknown };

interface Parts {
  signIn: SignIn;
  serverFor(uid: string): Server;
  device: Device;
  billing?: Billing;
}

const isClosed = (error: unknown) => isRefusal(error, 'account_closed');

export type Session = ReturnType<typeof createSession>;

export function createSession({ signIn, serverFor, device, billing }: Parts) {
  const store = device.openStore('session');
  const state = observable<SessionState>({ phase: 'starting' });
  const queue = oneAtATime();
  const inTurn = (step: () => Promise<void>) =>
    queue(step).catch(error => state.set({ phase: 'broken', error }));
  let resident: Resident | undefined;

  async function remember(next: Resident) {
    await store.setMany({ [KEY]: encode(next) });
    resident = next;
  }

  const markClosing = async (closing: boolean) =>
    resident?.closing === !closing && remember({ ...resident, closing });

  async function leaveClosedAccount() {
    await markClosing(true);
    await signIn.signOut();
  }

  async function enter(user: User) {
    const server = serverFor(user.uid);
    const ensureProfile = () =>
      server
        .call('ensureProfile', null)
        .catch(error =>
          isClosed(error) ? leaveClosedAccount() : Promise.reject(error),
        );
    const parts = { server, device, billing, ensureProfile };
    const account = await openAccount(user, parts);
    adoptName(account, user.name);
    state.set({ phase: 'signedIn', account });
  }

  async function closeAccount(phase: 'starting' | 'signedOut') {
    const before = state.get();
    state.set({ phase });
    if (before.phase === 'signedIn') {
      await before.account.close();
    }
  }

  async function follow(user: User | null) {
    if (user && user.uid === resident?.uid) {
      return;
    }
    await closeAccount('signedOut');
    if (resident) {
      await (resident.closing ? wipeAll : wipeCopy)(resident.uid, device);
      await store.clear();
      resident = undefined;
    }
    if (user) {
      await remember({ uid: user.uid, email: user.email, closing: false });
      await enter(user);
    }
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    signIn,

    start() {
      // Firebase checks a stored user with its server before it names them,
      // which can take a minute on a weak signal. History must not wait for that.
      void inTurn(async () => {
        resident = await readOne(store, KEY, residentSchema);
        return resident && enter(resident);
      });
      const stop = signIn.onUser(user => inTurn(() => follow(user)));
      return () => {
        stop();
        void inTurn(() => closeAccount('starting'));
      };
    },

    async signOut() {
      await markClosing(false);
      await signIn.signOut();
    },

    async deleteAccount() {
      if (resident && (await signIn.revokeApple())) {
        // If the reply is lost, Firebase later signs the deleted user out, and
        // this mark turns that sign-out into a full wipe.
        await markClosing(true);
        await serverFor(resident.uid)
          .call('deleteAccount', null)
          .catch(error => isClosed(error) || Promise.reject(error));
        await signIn.signOut();
      }
    },
  };
}

/** A social sign-in's name becomes the signature, unless the profile has one. */
function adoptName(account: Account, name: User['name']) {
  const displayName = nameSchema.safeParse(name).data;
  if (displayName) {
    const stop = account.profile.subscribe(() => {
      const profile = account.profile.get();
      if (profile) {
        stop();
        return profile.displayName ?? account.setDisplayName(displayName);
      }
    });
  }
}
