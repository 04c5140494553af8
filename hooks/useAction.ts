import { useRef, useState } from 'react';
import { wordsFor } from '../i18n/failures';

/** Runs one thing at a time, however often it is pressed, and words its failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
) {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function run(...args: Args) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await action(...args);
    } catch (error) {
      setProblem(wordsFor(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy, problem };
}
