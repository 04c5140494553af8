import { z } from 'zod';
import { STAGES } from './inputs';
import { PACK_IDS } from './packs';
import { FAILURES, STATUSES } from './status';
import { THEMES } from './themes';

// These schemas read what is stored, so they check shape and never length:
// tightening a limit must not make an old document unreadable.

const timestamp = z.custom<{ toMillis(): number }>(
  value => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Milliseconds since 1970, from Firestore or from the device copy. */
const instant = z.union([
  z.number(),
  timestamp.transform(value => value.toMillis()),
]);

const owned = z.object({
  id: z.string(),
  authUserId: z.string(),
  createdAt: instant,
  updatedAt: instant,
});

export const storedDetailsSchema = z.object({
  company: z.string(),
  roleTitle: z.string(),
  interviewerName: z.string().nullable(),
  interviewerEmail: z.string().nullable(),
  interviewDate: z.string(),
  stage: z.enum(STAGES),
});

/** Stored under the uid. Its `id` is the uuid that `userId` refers to. */
const profile = owned.extend({
  email: z.string(),
  displayName: z.string().nullable(),
  credits: z.int(),
  freeGranted: z.boolean(),
});

const debrief = owned.extend({
  ...storedDetailsSchema.shape,
  userId: z.string(),
  status: z.enum(STATUSES),
  errorCode: z.enum(FAILURES).nullable(),
  creditCharged: z.boolean(),
  audioPath: z.string().nullable(),
  durationSec: z.int().nullable(),
  partSizes: z.array(z.int()),
  /** Parts that arrived whole but could not be read. */
  skippedParts: z.int(),
  /** Starts at 0, rises with every claim and never falls. */
  run: z.int(),
  /** Set exactly while a run holds the debrief. */
  deadline: instant.nullable(),
  /** Held here only until the analysis exists. */
  transcript: z.string().nullable(),
  notes: z.string(),
  /** Positions in the analysis's `followUps`. */
  doneFollowUps: z.array(z.int()),
});

const strength = z.object({
  theme: z.enum(THEMES),
  detail: z.string(),
  /** An exact stretch of the transcript. */
  quote: z.string(),
});
const weakSpot = strength.extend({ nextTime: z.string() });

const analysis = owned.extend({
  debriefId: z.string(),
  transcript: z.string(),
  summary: z.string(),
  keyMoments: z.array(z.string()),
  weakSpots: z.array(weakSpot),
  strengths: z.array(strength),
  followUps: z.array(z.string()),
  model: z.string(),
});

const followUpEmail = owned.extend({
  debriefId: z.string(),
  subject: z.string(),
  body: z.string(),
  regenerations: z.int(),
  status: z.enum(['draft', 'sent']),
  sentAt: instant.nullable(),
  talkingPoints: z.array(z.string()),
  language: z.string(),
  /** What the server last wrote, which tells the user's edits from the draft. */
  drafted: z.object({
    subject: z.string(),
    body: z.string(),
    /** "Hi", in the email's language. */
    salutation: z.string(),
    /** The line above the user's name, such as "Best wishes,". */
    signOff: z.string(),
  }),
});

const themeCount = z.object({ theme: z.enum(THEMES), count: z.int() });

/** One per account, stored under the uid. */
const patternReport = owned.extend({
  userId: z.string(),
  basedOnCount: z.int(),
  weakThemes: z.array(themeCount),
  strengthThemes: z.array(themeCount),
  /** Empty when no theme recurs or the model gave no summary. */
  narrative: z.string(),
});

const purchase = owned.extend({
  userId: z.string(),
  pack: z.enum(PACK_IDS),
  credits: z.int(),
  providerSessionId: z.string(),
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
});

const ledgerEntry = owned.extend({
  userId: z.string(),
  delta: z.int(),
  reason: z.enum(['free_grant', 'purchase', 'debrief', 'refund_failed']),
  refId: z.string().nullable(),
});

const schemas = {
  profiles: profile,
  debriefs: debrief,
  analyses: analysis,
  followUpEmails: followUpEmail,
  deletions: owned,
  patternReports: patternReport,
  purchases: purchase,
  creditLedger: ledgerEntry,
};

/** The collections that their owner can read. */
export type Collection = keyof typeof schemas;
export type Documents = { [C in Collection]: z.output<(typeof schemas)[C]> };
export const documentSchemas: { [C in Collection]: z.ZodType<Documents[C]> } =
  schemas;

export type Profile = Documents['profiles'];
export type Debrief = Documents['debriefs'];
export type Analysis = Documents['analyses'];
export type FollowUpEmail = Documents['followUpEmails'];
export type PatternReport = Documents['patternReports'];
export type Purchase = Documents['purchases'];
export type Strength = z.output<typeof strength>;
export type WeakSpot = z.output<typeof weakSpot>;
export type ThemeCount = z.output<typeof themeCount>;
