import { Button } from '../../components/Button';
import type {
  AppleIdentityProvider,
  IdentityProvider,
} from '../../services/platform';

interface TestLogin {
  providerName: string;
  /** The `sub` claim of the id token. */
  subject: string;
  email: string;
  name: string;
}

function createTestProvider(login: TestLogin): IdentityProvider {
  const { providerName, subject, email, name } = login;
  return {
    // The Auth emulator accepts unsigned JSON claims as an id token.
    signIn: async () => ({
      idToken: JSON.stringify({ sub: subject, email, email_verified: true }),
      name,
    }),
    SignInButton: ({ onPress }) => (
      <Button
        look="secondary"
        label={`Continue with ${providerName}`}
        onPress={onPress}
      />
    ),
  };
}

export const testGoogle = createTestProvider({
  providerName: 'Google',
  subject: 'google-robin',
  email: 'robin@example.com',
  name: 'Robin Hale',
});

export const testApple: AppleIdentityProvider = {
  ...createTestProvider({
    providerName: 'Apple',
    subject: 'apple-noor',
    email: 'noor@example.com',
    name: 'Noor Aziz',
  }),
  revoke: async () => true,
};
