import assert from 'node:assert/strict';
import { it } from 'node:test';
import { requireAll, requireGoogleUrlScheme } from '../../release/requirements';
import { settings } from '../support/native/releaseSettings';

it('names each release setting that is blank', () => {
  const partial = {
    firebase: { ...settings.firebase, apiKey: '' },
    google: { ...settings.google, webClientId: ' ' },
  };
  assert.doesNotThrow(() => requireAll(settings));
  assert.throws(() => requireAll(partial), {
    message: 'release/settings.ts lacks firebase.apiKey, google.webClientId.',
  });
});

it("names the URL scheme that Google's iOS client needs", () => {
  const scheme = 'com.googleusercontent.apps.1-ios';
  assert.doesNotThrow(() => requireGoogleUrlScheme(settings, scheme));
  assert.throws(() => requireGoogleUrlScheme(settings, ''), {
    message: `Set the Xcode build setting GOOGLE_URL_SCHEME to ${scheme}.`,
  });
});
