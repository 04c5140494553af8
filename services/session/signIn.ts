import type { FirebaseError } from 'firebase/app';
import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { Refusal } from '../../domain/refusals';
import type { Services, Unsubscribe } from '../platform';
import { callerFor } from '../server/callables';

export type ProviderName = keyof Services['identity'];

export interface User {
  uid: string;
  email: string;
  /** Only just after a social sign-in that gave one. */
  name?: string | null;
}

const refused = (error: FirebaseError) =>
  Promise.reject(
    new Refusal(
      error.code === 'auth/network-request-failed'
        ? 'unreachable'
        : 'unauthenticated',
    ),
  );

export type SignIn = ReturnType<typeof firebaseSignIn>;

export function firebaseSignIn({
  firebase: { app, auth },
  identity,
}: Services) {
  const call = callerFor(app);
  let givenName: string | null = null;

  return {
    requestCode: (email: string) => call('requestSignInCode', { email }),

    async withCode(email: string, code: string) {
      const { token } = await call('verifySignInCode', { email, code });
      givenName = null;
      await signInWithCustomToken(auth, token).catch(refused);
    },

    /** Does nothing when the user cancels. */
    async withProvider(provider: ProviderName) {
      const person = await identity[provider]?.signIn().catch(refused);
      if (person) {
        const { name, ...tokens } = person;
        const proof = new OAuthProvider(`${provider}.com`).credential(tokens);
        givenName = name;
        await signInWithCredential(auth, proof).catch(refused);
      }
    },

    onUser: (listener: (user: User | null) => void): Unsubscribe =>
      onAuthStateChanged(auth, user =>
        listener(
          user && { uid: user.uid, email: user.email ?? '', name: givenName },
        ),
      ),

    signOut: () => signOut(auth),

    /** Apple requires this of account deletion. False when the user cancels. */
    async revokeApple(): Promise<boolean> {
      const user = auth.currentUser;
      const usesApple = user?.providerData.some(
        ({ providerId }) => providerId === 'apple.com',
      );
      if (!user || !usesApple || !identity.apple) {
        return true;
      }
      return user.getIdToken().then(identity.apple.revoke).catch(refused);
    },
  };
}
