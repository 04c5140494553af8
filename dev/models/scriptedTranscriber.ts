import type { Transcriber } from '../../functions/src/analysis/models';

/** Gives the script, whatever the audio holds. */
export const scriptedTranscriber = (
  getScript: () => string | Promise<string>,
): Transcriber => ({ transcribe: async () => getScript() });
