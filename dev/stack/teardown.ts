import { constants } from 'node:os';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Undoes what was deferred, last first and once, on `stop` or when the process is told to end. */
export function createTeardown() {
  const steps: (() => unknown)[] = [];
  let stopping: Promise<void> | undefined;
  let endedBy: NodeJS.Signals | undefined;

  async function undo() {
    while (steps.length > 0) {
      await steps.pop()?.();
    }
    SIGNALS.forEach(signal => process.off(signal, onSignal));
    if (endedBy) {
      process.exit(128 + constants.signals[endedBy]);
    }
  }
  const stop = () => (stopping ??= undo());

  function onSignal(signal: NodeJS.Signals) {
    endedBy = signal;
    void stop();
  }
  SIGNALS.forEach(signal => process.on(signal, onSignal));

  return { defer: (step: () => unknown) => steps.push(step), stop };
}

export type Teardown = ReturnType<typeof createTeardown>;
