import { AUDIO } from '../../domain/limits';
import {
  frameSeconds,
  writeM4a,
  type AacFormat,
} from '../../functions/src/debriefs/m4a';

const FORMAT: AacFormat = {
  codec: 'mp4a.40.2',
  sampleRate: AUDIO.sampleRate,
  numberOfChannels: AUDIO.channels,
  // AAC's own header for the same three facts.
  description: Uint8Array.of(0x12, 0x08),
};

/**
 * A real m4a with no encoder behind it: each frame is one channel with no bands.
 * Its gain, which then cannot be heard, carries a `mark` from 0 to 127 in the
 * frame's second byte, so that a part can be found again in a joined file.
 */
export function silentM4a(seconds: number, mark = 0) {
  const frame = Uint8Array.of(0x01, mark * 2, 0x00, 0x07);
  const length = Math.round(seconds / frameSeconds(FORMAT));
  return writeM4a({ format: FORMAT, frames: Array(length).fill(frame) });
}
