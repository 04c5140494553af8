import i18next from 'i18next';
import { Refusal } from '../domain/refusals';

/** The server always fails with a `Refusal`, so anything else went wrong on the phone. */
export const wordsFor = (error: unknown): string =>
  error instanceof Refusal
    ? i18next.t(`refusal.${error.reason}`)
    : i18next.t('notSaved');
