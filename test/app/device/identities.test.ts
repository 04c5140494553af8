import '../../support/native/mockLibraries';
import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createAppleIdentity } from '../../../services/device/appleIdentity';
import { createGoogleIdentity } from '../../../services/device/googleIdentity';

describe('Google', () => {
  const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };

  function signIn(response) {
    GoogleSignin.signIn.mockResolvedValueOnce(response);
    return createGoogleIdentity(CLIENT_IDS).signIn();
  }
  const success = idToken => ({
    type: 'success',
    data: { idToken, user: { name: 'Sam Ortiz' } },
  });

  it('gives the id token and name, and keeps no session of its own', async () => {
    expect(await signIn(success('token'))).toEqual({
      idToken: 'token',
      name: 'Sam Ortiz',
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('takes cancelling as no error', async () => {
    expect(await signIn({ type: 'cancelled', data: null })).toBeNull();
  });

  it('names the setting to check when there is no id token', async () => {
    await expect(signIn(success(null))).rejects.toThrow('google.webClientId');
  });
});

describe('Apple', () => {
  const apple = createAppleIdentity('api-key');
  const ANSWER = {
    identityToken: 'token',
    nonce: 'unhashed',
    authorizationCode: 'fresh-code',
    fullName: { givenName: null, familyName: null },
  };
  const failure = code => Object.assign(new Error(`Error ${code}`), { code });
  let sheet, post;

  beforeEach(() => {
    sheet = jest.spyOn(appleAuth, 'performRequest').mockResolvedValue(ANSWER);
    post = jest.spyOn(global, 'fetch').mockResolvedValue(new Response('{}'));
  });
  afterEach(() => jest.restoreAllMocks());

  it('gives the token, the raw nonce and, the first time, the name', async () => {
    const fullName = { givenName: 'Sam', familyName: 'Ortiz' };
    sheet.mockResolvedValueOnce({ ...ANSWER, fullName });
    const proof = { idToken: 'token', rawNonce: 'unhashed' };

    expect(await apple.signIn()).toEqual({ ...proof, name: 'Sam Ortiz' });
    expect(await apple.signIn()).toEqual({ ...proof, name: null });
  });

  it('takes cancelling as no error, and then revokes nothing', async () => {
    sheet.mockRejectedValue(failure('1001'));
    expect(await apple.signIn()).toBeNull();
    expect(await apple.revoke('firebase-token')).toBe(false);
    expect(post).not.toHaveBeenCalled();
  });

  it('passes any other failure on', async () => {
    sheet.mockRejectedValue(failure('1004'));
    await expect(apple.signIn()).rejects.toThrow('1004');
  });

  it('revokes with a fresh authorisation code', async () => {
    expect(await apple.revoke('firebase-token')).toBe(true);

    const [url, { headers, body }] = post.mock.lastCall;
    expect(url).toMatch(/\/v2\/accounts:revokeToken\?key=api-key$/);
    expect(headers['X-Ios-Bundle-Identifier']).toBe('com.afterword.debrief');
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'fresh-code',
      idToken: 'firebase-token',
    });
  });

  it('rejects when Firebase refuses to revoke', async () => {
    post.mockResolvedValue(new Response('{}', { status: 400 }));
    await expect(apple.revoke('firebase-token')).rejects.toThrow('400');
  });
});
