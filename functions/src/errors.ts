import { logger } from 'firebase-functions/logger';
import { Refusal, type Reason } from '../../domain/refusals';

/** Logs the stack alone: an error's other fields can hold the request that failed. */
export function logError(what: string, error: unknown) {
  logger.error(what, { cause: (error as Partial<Error> | null)?.stack });
}

/** For `.catch`: logs why an outside service failed, and tells the caller only that it did. */
export const refuseAs =
  (reason: Reason) =>
  (error: unknown): never => {
    logError(reason, error);
    throw new Refusal(reason);
  };

/** For `.catch`: turns the one expected error of a Google SDK into null. */
export const nullOn =
  (code: string | number) =>
  (error: unknown): null => {
    if ((error as { code?: unknown } | null)?.code === code) {
      return null;
    }
    throw error;
  };
