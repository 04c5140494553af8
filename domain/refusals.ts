/**
 * Every reason for which a request can fail, and what to do about it: send it
 * `again` soon, `wait` for something to change, or `never` send it as it is.
 */
const REMEDIES = {
  unreachable: 'again',
  server_error: 'again',
  unauthenticated: 'again',
  no_profile: 'again',
  parts_missing: 'again',
  model_failed: 'again',
  mail_failed: 'again',
  store_unreachable: 'again',

  no_credit: 'wait',
  daily_limit: 'wait',
  purchase_pending: 'wait',
  store_not_configured: 'wait',
  code_too_soon: 'wait',
  code_daily_limit: 'wait',
  code_caller_limit: 'wait',

  invalid_input: 'never',
  unverified: 'never',
  account_closed: 'never',
  /** Also the answer for someone else's debrief, which must not be told apart. */
  not_found: 'never',
  not_ready: 'never',
  deleted: 'never',
  empty_audio: 'never',
  too_many_parts: 'never',
  take_too_large: 'never',
  sizes_changed: 'never',
  regeneration_limit: 'never',
  payment_declined: 'never',
  receipt_rejected: 'never',
  code_wrong: 'never',
  code_expired: 'never',
  code_locked: 'never',
} as const;

export type Reason = keyof typeof REMEDIES;

export const isReason = (value: unknown): value is Reason =>
  Object.keys(REMEDIES).some(reason => reason === value);

export const remedyFor = (reason: Reason) => REMEDIES[reason];

/** Crosses a callable as `details.reason`. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

export const isRefusal = (error: unknown, ...reasons: Reason[]): boolean =>
  error instanceof Refusal && reasons.includes(error.reason);
