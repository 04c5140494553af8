import type { settings } from './settings';

type Settings = typeof settings;

export function requireAll(given: Settings): void {
  const missing = Object.entries(given).flatMap(([group, values]) =>
    Object.entries(values)
      .filter(([, value]) => !value.trim())
      .map(([name]) => `${group}.${name}`),
  );
  if (missing.length > 0) {
    throw new Error(`release/settings.ts lacks ${missing.join(', ')}.`);
  }
}

/** Google's SDK crashes an app that does not own its client id, reversed, as a URL scheme. */
export function requireGoogleUrlScheme(given: Settings, scheme?: string): void {
  const reversed = given.google.iosClientId.split('.').reverse().join('.');
  if (scheme !== reversed) {
    throw new Error(
      `Set the Xcode build setting GOOGLE_URL_SCHEME to ${reversed}.`,
    );
  }
}
