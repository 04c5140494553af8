import { createSound } from 'react-native-nitro-sound';
import type { Player } from '../platform';
import { audioSession, TICK_SECONDS, type SessionHolder } from './audioSession';
import { pathOf } from './files';

export const player: Player = {
  async play(source, { fromMs, onProgress, onEnd }) {
    // iOS downloads a link whole and cannot be told to give up. With a player
    // of its own, a slow download holds up no recording, and can be silenced
    // when it lands without touching whatever replaced it.
    const sound = createSound();
    const playback: SessionHolder = {
      use: 'playback',
      close() {
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        return sound.stopPlayer();
      },
    };
    const isWanted = () => audioSession.isHeldBy(playback);
    let isUnderWay = false;

    await audioSession.take(playback);
    sound.setSubscriptionDuration(TICK_SECONDS);
    sound.addPlayBackListener(({ currentPosition }) => {
      if (isUnderWay && isWanted()) {
        onProgress(currentPosition);
      }
    });
    sound.addPlaybackEndListener(() => {
      if (isWanted()) {
        onEnd();
      }
    });

    try {
      await sound.startPlayer(
        'file' in source ? pathOf(source.file) : source.url,
      );
      if (fromMs > 0 && isWanted()) {
        await sound.seekToPlayer(fromMs);
      }
      isUnderWay = isWanted();
    } catch (error) {
      // Android rejects a start that was stopped while it loaded.
      if (isWanted()) {
        throw error;
      }
    } finally {
      if (!isUnderWay) {
        await playback.close();
      }
    }
  },

  stop: () => audioSession.release('playback'),
};
