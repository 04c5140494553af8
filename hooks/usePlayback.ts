import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { TAKE } from '../domain/limits';
import type { Entry } from '../services/history/entry';
import { createPlayback } from '../services/recording/playback';
import { lengthOf } from '../services/recording/takes';
import { useAccount, useServices } from './contexts';
import { useObservable } from './useObservable';

/** Plays a debrief's recording for as long as its screen is in front. */
export function usePlayback({ id, take, debrief }: Entry) {
  const { device } = useServices();
  const { debriefs } = useAccount();
  const durationSec = debrief?.durationSec;
  const segments = useMemo(
    () => debriefs.audioOf(id, { take, durationSec }),
    [debriefs, id, take, durationSec],
  );
  const playback = useMemo(
    () => createPlayback(segments, device.player),
    [segments, device],
  );
  const state = useObservable(playback);

  useFocusEffect(
    useCallback(() => {
      const stop = device.onForeground(active => active || playback.pause());
      return () => {
        stop();
        void playback.pause();
      };
    }, [device, playback]),
  );

  const failure = take ? ('unplayable' as const) : ('needsConnection' as const);
  return {
    ...state,
    lengthMs: Math.min(lengthOf(segments), TAKE.maxMs),
    problem: state.phase === 'failed' ? failure : null,
    toggle: playback.toggle,
    seek: (ms: number) => playback.seek(Math.max(ms, 0)),
  };
}
