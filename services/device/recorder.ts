import Sound, {
  AudioEncoderAndroidType,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import { AUDIO } from '../../domain/limits';
import type { Recorder } from '../platform';
import { audioSession, TICK_SECONDS, type SessionHolder } from './audioSession';
import { pathOf } from './files';

const FORMAT: AudioSet = {
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AVFormatIDKeyIOS: 'aac',
  AudioChannels: AUDIO.channels,
  AudioSamplingRate: AUDIO.sampleRate,
  AudioEncodingBitRate: AUDIO.bitRate,
  // An iOS release build can garble the numbers above and fall back to the
  // preset. This one is also mono at 64 kbps.
  AudioQuality: 'low',
};
const WITH_METERING = true;
const SILENCE_DB = -160;

export const recorder: Recorder = {
  start(file, onTick) {
    const recording: SessionHolder = {
      use: 'recording',
      open() {
        Sound.setSubscriptionDuration(TICK_SECONDS);
        Sound.addRecordBackListener(tick => {
          if (audioSession.isHeldBy(recording)) {
            onTick({
              elapsedMs: tick.currentPosition,
              levelDb: tick.currentMetering ?? SILENCE_DB,
            });
          }
        });
        return Sound.startRecorder(pathOf(file), FORMAT, WITH_METERING);
      },
      close() {
        Sound.removeRecordBackListener();
        return Sound.stopRecorder();
      },
    };
    return audioSession.take(recording);
  },

  stop: () => audioSession.release('recording'),
};
