import type { RecorderTick } from '../platform';

const QUIET_DB = -50;
const QUIET_AFTER_MS = 4000;
/** No room is this silent. Android records it while a call has the microphone. */
const DIGITAL_FLOOR_DB = -120;
const CUT_OFF_AFTER_MS = 3000;
const METER_RANGE_DB = 50;

export interface Hearing {
  /** From 0 to 1, for the meter. */
  level: number;
  isQuiet: boolean;
  isCutOff: boolean;
}

/** Judges one part's ticks, in order. */
export function listenToLevels(): (tick: RecorderTick) => Hearing {
  let lastSoundMs = 0;
  let lastSignalMs = 0;
  return ({ elapsedMs, levelDb }) => {
    if (levelDb > QUIET_DB) {
      lastSoundMs = elapsedMs;
    }
    if (levelDb > DIGITAL_FLOOR_DB) {
      lastSignalMs = elapsedMs;
    }
    return {
      level: Math.min(Math.max(1 + levelDb / METER_RANGE_DB, 0), 1),
      isQuiet: elapsedMs - lastSoundMs >= QUIET_AFTER_MS,
      isCutOff: elapsedMs - lastSignalMs >= CUT_OFF_AFTER_MS,
    };
  };
}
