// A double of react-native-nitro-sound. Like the real one, it guards no call
// against another.
import { Platform } from 'react-native';
import { nativeTurn, phone } from './phone';

export const OutputFormatAndroidType = { MPEG_4: 2 };
export const AudioEncoderAndroidType = { AAC: 3 };

export const FINISHED = Uint8Array.of(1, 2, 3);
const UNFINISHED = Uint8Array.of(1);

/** What a test sees of the hardware, and the faults that it can cause. */
export const audio = {
  reset: () =>
    Object.assign(audio, {
      recording: null,
      players: new Set(),
      /** Each finishes loading one link. */
      downloads: [],
      startFails: false,
      stopFails: false,
    }),
  playing: () => [...audio.players].map(player => player.uri),
};

class Sound {
  tickSeconds = 0.06;
  positionMs = 0;

  setSubscriptionDuration = seconds => (this.tickSeconds = seconds);
  addRecordBackListener = listener => (this.onRecordBack = listener);
  removeRecordBackListener = () => (this.onRecordBack = null);
  addPlayBackListener = listener => (this.onPlayBack = listener);
  removePlayBackListener = () => (this.onPlayBack = null);
  addPlaybackEndListener = listener => (this.onPlaybackEnd = listener);
  removePlaybackEndListener = () => (this.onPlaybackEnd = null);

  async startRecorder(path, format, isMetered) {
    if (audio.players.size > 0) {
      throw new Error('Other audio is currently playing.');
    }
    await nativeTurn();
    if (audio.startFails || !path.startsWith(`${phone.documents}/`)) {
      throw new Error('Recording setup failed');
    }
    phone.disk.set(path, UNFINISHED);
    // A tick that is already on its way outlives the listener's removal.
    const listener = this.onRecordBack;
    audio.recording = {
      path,
      format,
      tickSeconds: this.tickSeconds,
      tick: (currentPosition, level) =>
        listener({ currentPosition, currentMetering: isMetered ? level : 0 }),
    };
    return `file://${path}`;
  }

  async stopRecorder() {
    const path = audio.recording?.path;
    await nativeTurn();
    if (!path) {
      return 'recorder already stopped';
    }
    audio.recording = null;
    if (audio.stopFails) {
      throw new Error('stop failed.');
    }
    phone.disk.set(path, FINISHED);
    return `file://${path}`;
  }

  async startPlayer(uri) {
    if (audio.recording) {
      throw new Error('The audio session is recording.');
    }
    if (uri.startsWith('http')) {
      await new Promise((resolve, reject) => {
        audio.downloads.push(resolve);
        this.abandon = Platform.OS === 'android' ? reject : null;
      });
    } else if (!phone.disk.has(uri)) {
      throw new Error(`Audio file does not exist at path: ${uri}`);
    }
    this.uri = uri;
    audio.players.add(this);
    this.advance(0);
    return uri;
  }

  async seekToPlayer(positionMs) {
    if (!audio.players.has(this)) {
      throw new Error('No player instance');
    }
    this.positionMs = positionMs;
  }

  async stopPlayer() {
    this.abandon?.(new Error('Player start was superseded'));
    await nativeTurn();
    audio.players.delete(this);
  }

  advance(ms) {
    this.positionMs += ms;
    this.onPlayBack?.({ currentPosition: this.positionMs });
  }

  reachEnd = () => this.onPlaybackEnd?.({ currentPosition: this.positionMs });
}

export const createSound = () => new Sound();

export default new Sound();
