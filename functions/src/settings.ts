export const SECRETS = [
  'TRANSCRIBER_KEY',
  'ANALYST_KEY',
  'SMTP_URL',
  'APPLE_PRIVATE_KEY',
] as const;

type ModelRole = 'TRANSCRIBER' | 'ANALYST';
type Setting =
  | (typeof SECRETS)[number]
  | `${ModelRole}_${'URL' | 'MODEL'}`
  | 'MAIL_FROM'
  | `APPLE_${'BUNDLE_ID' | 'ISSUER_ID' | 'KEY_ID'}`
  | 'PLAY_PACKAGE_NAME';

/** A deploy needs every secret and accepts no empty one, so "none" also means unset. */
export function optionalSetting(name: Setting): string | undefined {
  const value = process.env[name]?.trim();
  return value && value !== 'none' ? value : undefined;
}

export function setting(name: Setting): string {
  const value = optionalSetting(name);
  if (!value) {
    throw new Error(`The setting ${name} is missing.`);
  }
  return value;
}

export const modelSettings = (role: ModelRole) => ({
  url: setting(`${role}_URL`),
  model: setting(`${role}_MODEL`),
  key: optionalSetting(`${role}_KEY`),
});

export const mailSettings = () => ({
  url: setting('SMTP_URL'),
  from: setting('MAIL_FROM'),
});
