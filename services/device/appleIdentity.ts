import {
  appleAuth,
  type AppleRequestOptions,
} from '@invertase/react-native-apple-authentication';
import { appId } from '../../app.json';
import type { AppleIdentityProvider } from '../platform';
import { AppleSignInButton } from './AppleSignInButton';

const REVOKE_URL =
  'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/** Null when the user cancels. */
const authorise = (options: AppleRequestOptions) =>
  appleAuth.performRequest(options).catch((error: { code?: string }) => {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  });

export const createAppleIdentity = (
  firebaseApiKey: string,
): AppleIdentityProvider => ({
  SignInButton: AppleSignInButton,

  async signIn() {
    const answer = await authorise({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!answer) {
      return null;
    }
    const { identityToken, nonce, fullName } = answer;
    if (!identityToken) {
      throw new Error('Apple gave no identity token.');
    }
    const names = [fullName?.givenName, fullName?.familyName].filter(Boolean);
    return {
      idToken: identityToken,
      rawNonce: nonce,
      name: names.join(' ') || null,
    };
  },

  async revoke(firebaseIdToken) {
    const answer = await authorise({
      requestedOperation: appleAuth.Operation.REFRESH,
    });
    if (!answer) {
      return false;
    }
    // The JS SDK's `revokeAccessToken` labels its input an access token, and a
    // phone only ever has an authorisation code, issued to its bundle id.
    const response = await fetch(`${REVOKE_URL}?key=${firebaseApiKey}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': appId,
      },
      body: JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: answer.authorizationCode,
        idToken: firebaseIdToken,
      }),
    });
    if (!response.ok) {
      throw new Error(`Revoking Apple's token failed with ${response.status}.`);
    }
    return true;
  },
});
