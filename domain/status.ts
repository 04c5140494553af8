/** The server's statuses, in order. A draft or a queued debrief is only on the phone. */
export const STATUSES = [
  'uploading',
  'transcribing',
  'analysing',
  'ready',
  'failed',
] as const;
export type Status = (typeof STATUSES)[number];

const AUDIO_FAILURES = [
  'too_short',
  'unreadable_audio',
  'not_enough_speech',
] as const;

export const FAILURES = [
  ...AUDIO_FAILURES,
  'transcription_failed',
  'analysis_failed',
  'timed_out',
  'server_error',
] as const;
export type Failure = (typeof FAILURES)[number];

/** Whether a new recording is more likely to help than another run. */
export const isAudioFailure = (failure: Failure): boolean =>
  AUDIO_FAILURES.some(candidate => candidate === failure);
