import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';

const SAMPLES_PER_FRAME = 1024;

export interface AacFormat {
  codec: string;
  sampleRate: number;
  numberOfChannels: number;
  description?: Uint8Array;
}

export interface Aac {
  format: AacFormat;
  frames: Uint8Array[];
}

/** Lengths are counted in frames, because a file's own timestamps can claim anything. */
export const frameSeconds = ({ sampleRate }: AacFormat) =>
  SAMPLES_PER_FRAME / sampleRate;

/** Rejects for anything but an m4a with AAC in it. */
export async function readM4a(file: Uint8Array): Promise<Aac> {
  const source = new BufferSource(file);
  const input = new Input({ source, formats: [MP4, QTFF] });
  const track = await input.getPrimaryAudioTrack();
  const format: AacFormat | null | undefined = await track?.getDecoderConfig();
  if (!track || !format || (await track.getCodec()) !== 'aac') {
    throw new Error('The file holds no AAC audio.');
  }
  const frames = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    frames.push(packet.data);
  }
  return { format, frames };
}

export async function writeM4a({ format, frames }: Aac): Promise<Uint8Array> {
  const source = new EncodedAudioPacketSource('aac');
  const output = new Output({
    // With the index first, playback can begin before the download ends.
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  output.addAudioTrack(source);
  await output.start();
  const seconds = frameSeconds(format);
  for (const [index, frame] of frames.entries()) {
    const packet = new EncodedPacket(frame, 'key', index * seconds, seconds);
    const metadata = index === 0 ? { decoderConfig: format } : undefined;
    await source.add(packet, metadata);
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
