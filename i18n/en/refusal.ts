import {
  COSTLY_CALLS_PER_DAY,
  MAX_REGENERATIONS,
  SIGN_IN_CODE,
  TAKE,
} from '../../domain/limits';
import type { Reason } from '../../domain/refusals';

export const refusal = {
  unreachable: 'We can’t reach Afterword. Check your connection and try again.',
  server_error: 'Something went wrong on our side. Try again in a moment.',
  unauthenticated: 'We couldn’t sign you in. Try again.',
  no_profile: 'Your account is still being set up. Try again in a moment.',
  parts_missing:
    'Part of the recording didn’t arrive, so it will be sent again.',
  model_failed: 'We couldn’t write that just now. Try again in a moment.',
  mail_failed: 'We couldn’t send the email. Try again in a moment.',
  store_unreachable: 'We can’t reach the store. Try again in a moment.',
  no_credit: 'You have no credits left.',
  daily_limit: `You’ve reached today’s limit of ${COSTLY_CALLS_PER_DAY} requests. It resets tomorrow.`,
  purchase_pending:
    'The store is still confirming your payment. Your credits arrive when it has.',
  store_not_configured:
    'We can’t check purchases from this store yet. Your receipt is kept.',
  code_too_soon: `We’ve just sent a code. Wait ${SIGN_IN_CODE.resendAfterMs / 1000} seconds before asking for another.`,
  code_daily_limit: `That address has had ${SIGN_IN_CODE.perAddressPerDay} codes today. Try again tomorrow.`,
  code_caller_limit:
    'Too many codes were asked for from this network. Try again in an hour.',
  invalid_input: 'We couldn’t accept that. Check it and try again.',
  unverified: 'That account has no verified email address. Use an email code.',
  account_closed: 'This account has been deleted.',
  not_found: 'We can’t find that debrief.',
  not_ready: 'That debrief isn’t ready yet.',
  deleted: 'That debrief has been deleted.',
  empty_audio: 'The recording holds no sound.',
  too_many_parts: `A recording can have at most ${TAKE.maxParts} parts.`,
  take_too_large: `The recording is larger than ${TAKE.maxBytes / 2 ** 20} MB.`,
  sizes_changed: 'The recording changed after it was first sent.',
  regeneration_limit: `You’ve used all ${MAX_REGENERATIONS} redrafts of this email.`,
  payment_declined: 'The store didn’t take the payment. No credits were added.',
  receipt_rejected:
    'The store didn’t confirm a purchase, so it added no credits. Your receipt is kept.',
  code_wrong: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_locked: `That was ${SIGN_IN_CODE.maxWrongTries} wrong tries. Ask for a new code.`,
} satisfies Record<Reason, string>;
