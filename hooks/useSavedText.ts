import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wellFormed } from '../domain/text';
import { wordsFor } from '../i18n/failures';

/**
 * Props for a field that saves as the user types. What they typed stays on
 * screen until all of it is stored.
 */
export function useSavedText(
  stored: string,
  maxLength: number,
  save: (text: string) => Promise<void>,
) {
  const { t } = useTranslation();
  const [unsaved, setUnsaved] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const keystrokes = useRef(0);

  async function onChangeText(text: string) {
    const keystroke = ++keystrokes.current;
    setUnsaved(text);
    try {
      await save(wellFormed(text.slice(0, maxLength)));
      setProblem(null);
      if (keystroke === keystrokes.current && text.length <= maxLength) {
        setUnsaved(null);
      }
    } catch (failure) {
      setProblem(wordsFor(failure));
    }
  }

  const value = unsaved ?? stored;
  const count = value.length - maxLength;
  const error =
    count > 0 ? t('input.over', { count, max: maxLength }) : problem;
  return { value, onChangeText, error };
}
