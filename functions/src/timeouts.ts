import type { CallableName } from '../../domain/callables';

/**
 * A run's models, with their retries, must give up before `startAnalysis` is cut
 * off, and that before its deadline: the sweep then never fails a living run.
 */
export const RUN_DEADLINE_MS = 300_000;

export const TIMEOUT_SECONDS: Record<CallableName | 'sweep', number> = {
  requestSignInCode: 60,
  verifySignInCode: 60,
  ensureProfile: 60,
  prepareUpload: 60,
  startAnalysis: 285,
  getAudioUrl: 60,
  regenerateEmail: 90,
  deleteDebrief: 90,
  verifyPurchase: 60,
  refreshPatterns: 90,
  exportData: 120,
  deleteAccount: 120,
  sweep: 300,
};
