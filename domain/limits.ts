const SECOND = 1000;
const MINUTE = 60 * SECOND;

export const TAKE = {
  minMs: 10 * SECOND,
  maxMs: 120 * SECOND,
  /** A file can measure a little less than the phone's timer counted. */
  toleranceMs: 500,
  maxParts: 20,
  maxBytes: 4 * 1024 * 1024,
} as const;

export const AUDIO = {
  mimeType: 'audio/mp4',
  sampleRate: 44_100,
  bitRate: 64_000,
  channels: 1,
} as const;

export const LINK_LIFETIME_MS = 15 * MINUTE;

export const MAX_LENGTH = {
  name: 80,
  emailAddress: 254,
  notes: 5000,
  subject: 120,
  body: 3000,
  talkingPoint: 120,
} as const;

export const MAX_LIST_ITEMS = 6;
export const MAX_TALKING_POINTS = 4;
export const MIN_SPOKEN_WORDS = 15;
export const MAX_REGENERATIONS = 3;

export const FREE_CREDITS = 3;
export const COSTLY_CALLS_PER_DAY = 200;

export const PATTERNS = { minDebriefs: 3, minRepeats: 2 } as const;

export const SIGN_IN_CODE = {
  digits: 6,
  lifetimeMs: 10 * MINUTE,
  maxWrongTries: 5,
  resendAfterMs: 30 * SECOND,
  perAddressPerDay: 10,
  perCallerPerHour: 200,
} as const;
