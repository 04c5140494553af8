import { TAKE } from '../../domain/limits';
import { observable } from '../observable';
import type { Device, RecorderTick } from '../platform';
import { oneAtATime } from '../timing';
import { listenToLevels } from './levels';
import { lengthOf, type Takes } from './takes';

export const FINAL_STRETCH_FROM_MS = TAKE.maxMs - 15_000;
/** iOS reports a phone call only by no longer ticking. */
const TICKS_LOST_AFTER_MS = 2000;

/** Why it is not recording, other than by the user's choice. */
export type Hitch =
  'denied' | 'leftApp' | 'interrupted' | 'wontStart' | 'notSaved';

export interface RecordingState {
  phase: 'paused' | 'starting' | 'recording' | 'stopped';
  hitch: Hitch | null;
  elapsedMs: number;
  level: number;
  isQuiet: boolean;
}

export type Recording = ReturnType<typeof createRecording>;

/**
 * Records one take. Every pause finishes a file and Resume starts the next,
 * because an unfinished m4a cannot be read.
 */
export function createRecording(id: string, takes: Takes, device: Device) {
  const parts = () => takes.get().get(id)?.parts ?? [];
  const isFull = () =>
    lengthOf(parts()) >= TAKE.maxMs || parts().length >= TAKE.maxParts;

  const atRest = (stopped: boolean, hitch: Hitch | null): RecordingState => ({
    phase: stopped || isFull() ? 'stopped' : 'paused',
    hitch,
    elapsedMs: Math.min(lengthOf(parts()), TAKE.maxMs),
    level: 0,
    isQuiet: false,
  });

  const state = observable(atRest(false, null));
  const inTurn = oneAtATime();
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let partMs = 0;
  let isRequestingPermission = false;

  function expectTicks() {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => pause('interrupted'), TICKS_LOST_AFTER_MS);
  }

  function tickHandler() {
    const beforeMs = lengthOf(parts());
    const hear = listenToLevels();
    return (tick: RecorderTick) => {
      const last = state.get();
      if (last.phase !== 'recording' || tick.elapsedMs <= partMs) {
        return;
      }
      expectTicks();
      partMs = tick.elapsedMs;
      const { isCutOff, ...meter } = hear(tick);
      const elapsedMs = Math.min(beforeMs + partMs, TAKE.maxMs);
      state.set({ ...last, ...meter, elapsedMs });

      if (elapsedMs >= TAKE.maxMs) {
        void stop();
      } else if (isCutOff) {
        void pause('interrupted');
      } else if (
        elapsedMs >= FINAL_STRETCH_FROM_MS &&
        last.elapsedMs < FINAL_STRETCH_FROM_MS
      ) {
        device.vibrate();
      }
    };
  }

  async function requestPermission() {
    isRequestingPermission = true;
    try {
      return await device.microphone.request();
    } finally {
      isRequestingPermission = false;
    }
  }

  async function openPart() {
    if (state.get().phase === 'recording' || isFull()) {
      return;
    }
    state.set({ ...atRest(false, null), phase: 'starting' });
    try {
      if (!(await requestPermission())) {
        return state.set(atRest(false, 'denied'));
      }
      partMs = 0;
      await device.recorder.start(await takes.openPart(id), tickHandler());
    } catch {
      return state.set(atRest(false, 'wontStart'));
    }
    device.keepAwake(true);
    state.set({ ...state.get(), phase: 'recording' });
    expectTicks();
  }

  /** Tells whether all that was recorded is kept. */
  async function closePart(): Promise<boolean> {
    if (state.get().phase !== 'recording') {
      return true;
    }
    const isKept = await device.recorder
      .stop()
      .then(
        () => takes.closePart(id, partMs),
        () => takes.closePart(id),
      )
      .catch(() => false);
    clearTimeout(watchdog);
    device.keepAwake(false);
    return isKept || partMs === 0;
  }

  const pause = (hitch: Hitch | null = null) =>
    inTurn(async () => {
      if (state.get().phase === 'recording') {
        const isKept = await closePart();
        state.set(atRest(false, isKept ? hitch : 'notSaved'));
      }
    });

  const stop = () =>
    inTurn(async () => {
      if (state.get().phase !== 'stopped') {
        const isKept = await closePart();
        // On a full disk the earlier take just stays until this one is sent.
        await takes.settle(id).catch(() => {});
        state.set(atRest(true, isKept ? null : 'notSaved'));
      }
    });

  async function handleForegroundChange(isActive: boolean) {
    // The permission prompt also reports `isActive: false`, which must not pause.
    // If the recorder is still starting, `pause` is queued and runs after it.
    if (!isActive && !isRequestingPermission) {
      await pause('leftApp');
    } else if (isActive && state.get().hitch === 'denied') {
      if (await device.microphone.isAllowed()) {
        state.set(atRest(false, null));
      }
    }
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    isFull,
    resume: () => inTurn(openPart),
    pause: () => pause(),
    stop,

    startOver: () =>
      inTurn(async () => {
        if (state.get().phase === 'stopped') {
          await takes.startOver(id);
          await openPart();
        }
      }),

    restoreEarlier: () =>
      inTurn(async () => {
        await closePart();
        await takes.restoreEarlier(id);
        state.set(atRest(true, null));
      }),

    discard: () =>
      inTurn(async () => {
        await closePart();
        await takes.remove(id);
      }),

    /** Watches for interruptions. Letting go pauses. */
    attach() {
      const unsubscribe = device.onForeground(handleForegroundChange);
      return () => {
        unsubscribe();
        void pause();
      };
    },
  };
}
