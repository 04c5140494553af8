import type { Models } from './models';

/**
 * With every retry a run takes 100 s to hear and then 120 s on either branch,
 * and a redraft ends before the phone stops waiting at 70 s.
 */
export const MODEL_TIMEOUTS_MS: Models['timeoutsMs'] = {
  transcription: 50_000,
  analysis: 60_000,
  talking_points: 30_000,
  email: 30_000,
  pattern_summary: 10_000,
};

/** Its message gets logged, so it never quotes the user or the model. */
export class ModelFailure extends Error {
  override name = 'ModelFailure';
}

const faultOf = (error: unknown): string =>
  error instanceof ModelFailure ? error.message : 'an unexpected error';

async function within<T>(
  timeoutMs: number,
  call: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const expiry = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new ModelFailure(`no answer within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([expiry, call(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}

/** The second try is told what was wrong with the first. */
export async function tryTwice<T>(
  { timeoutsMs }: Models,
  step: keyof Models['timeoutsMs'],
  call: (signal: AbortSignal, earlierFault?: string) => Promise<T>,
): Promise<T> {
  const faults: string[] = [];
  while (faults.length < 2) {
    try {
      return await within(timeoutsMs[step], signal => call(signal, faults[0]));
    } catch (error) {
      faults.push(faultOf(error));
    }
  }
  throw new ModelFailure(`${step} failed: ${faults.join(', then ')}`);
}
