import { observable } from '../observable';
import type { AudioSource, Player } from '../platform';
import { lengthOf } from './takes';

export interface Segment {
  durationMs: number;
  locate(): Promise<AudioSource>;
}

export interface PlaybackState {
  phase: 'paused' | 'loading' | 'playing' | 'failed';
  positionMs: number;
}

/** Plays a take's parts in turn, as one recording. */
export function createPlayback(segments: Segment[], player: Player) {
  const state = observable<PlaybackState>({ phase: 'paused', positionMs: 0 });
  const isActive = () => ['loading', 'playing'].includes(state.get().phase);
  const startOf = (index: number) => lengthOf(segments.slice(0, index));
  /** Rises with each command, so that a late event from an earlier one is ignored. */
  let command = 0;

  async function pauseAt(positionMs: number) {
    const wasActive = isActive();
    command++;
    state.set({ phase: 'paused', positionMs });
    if (wasActive) {
      await player.stop();
    }
  }

  async function playFrom(positionMs: number) {
    const index = segments.findIndex((_, i) => positionMs < startOf(i + 1));
    const segment = segments[index];
    if (!segment) {
      return pauseAt(0);
    }
    const mine = ++command;
    const show = (change: Partial<PlaybackState>) =>
      mine === command && state.set({ ...state.get(), ...change });

    show({ phase: 'loading', positionMs });
    try {
      const source = await segment.locate();
      if (mine === command) {
        await player.play(source, {
          fromMs: positionMs - startOf(index),
          onProgress: ms => show({ positionMs: startOf(index) + ms }),
          onEnd: () => mine === command && playFrom(startOf(index + 1)),
        });
      }
      show({ phase: 'playing' });
    } catch {
      show({ phase: 'failed' });
    }
  }

  const pause = () => pauseAt(state.get().positionMs);

  return {
    get: state.get,
    subscribe: state.subscribe,
    pause,
    toggle: () =>
      isActive()
        ? pause()
        : playFrom(state.get().positionMs % lengthOf(segments)),
    seek: (ms: number) => (isActive() ? playFrom(ms) : pauseAt(ms)),
  };
}
