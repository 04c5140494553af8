import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { IdentityProvider } from '../platform';
import { GoogleSignInButton } from './GoogleSignInButton';

export function createGoogleIdentity(clientIds: {
  webClientId: string;
  iosClientId: string;
}): IdentityProvider {
  GoogleSignin.configure(clientIds);

  return {
    SignInButton: GoogleSignInButton,

    async signIn() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // Firebase keeps the session from here. Google's own would outlive a
      // sign-out, and let the next person in without choosing an account.
      await GoogleSignin.signOut();

      const { idToken, user } = response.data;
      if (!idToken) {
        throw new Error('Google gave no id token. Check google.webClientId.');
      }
      return { idToken, name: user.name };
    },
  };
}
