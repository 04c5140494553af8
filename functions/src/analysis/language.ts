const TAG = /^[a-z]{2,3}(?:-[a-z]{4})?(?:-(?:[a-z]{2}|419))?$/i;
const UNDETERMINED = 'und';

const names = new Intl.DisplayNames('en', {
  type: 'language',
  languageDisplay: 'standard',
  fallback: 'none',
});

/** The English name of a tag's language, from the runtime's own list. */
export function languageName(tag: string): string | null {
  return (tag !== UNDETERMINED && TAG.test(tag) && names.of(tag)) || null;
}

/**
 * The model that names the language has read the transcript, so its answer is
 * kept only if it is a known tag: free text could carry a secret to the email.
 */
export function languageTag(answer: string): string {
  const tag = answer.trim().replaceAll('_', '-');
  return languageName(tag) ? new Intl.Locale(tag).baseName : UNDETERMINED;
}
