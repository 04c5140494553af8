import type {
  AppleIdentityProvider,
  IdentityProvider,
} from '../../services/platform';

/** The Auth emulator takes a JSON string in the place of an id token. */
const testLogin = (
  sub: string,
  email: string,
  name: string,
): IdentityProvider => ({
  signIn: async () => ({
    idToken: JSON.stringify({ sub, email, email_verified: true }),
    name,
  }),
});

export const testGoogle = testLogin(
  'google-robin',
  'robin@example.com',
  'Robin Hale',
);

export const testApple: AppleIdentityProvider = {
  ...testLogin('apple-noor', 'noor@example.com', 'Noor Aziz'),
  revoke: async () => true,
};
