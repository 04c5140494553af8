import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { AUDIO } from '../../../domain/limits';
import type { Recorder } from '../../../services/platform';
import { oneAtATime } from '../../../services/timing';
import captureWorklet from './capture.worklet.js?url';
import { writeFile } from './files';
import { closeMicrophone, openMicrophone } from './microphone';

// Chromium on Linux has no AAC encoder of its own.
registerAacEncoder();

const { sampleRate, channels, bitRate } = AUDIO;

function levelDb(samples: Float32Array): number {
  const peak = samples.reduce(
    (most, next) => Math.max(most, Math.abs(next)),
    0,
  );
  return Math.max(20 * Math.log10(peak), -160);
}

/** Encodes as the samples come, so that Stop has little left to do. */
async function startEncoding() {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const track = new AudioSampleSource({ codec: 'aac', bitrate: bitRate });
  const inTurn = oneAtATime();
  output.addAudioTrack(track);
  await output.start();

  return {
    add: (data: Float32Array, timestamp: number) =>
      inTurn(async () => {
        const sample = new AudioSample({
          data,
          timestamp,
          sampleRate,
          format: 'f32',
          numberOfChannels: channels,
        });
        await track.add(sample);
        sample.close();
      }),
    async finish() {
      await inTurn(() => output.finalize());
      return target.buffer as ArrayBuffer;
    },
  };
}

let finishCurrent: (() => Promise<void>) | undefined;

export const recorder: Recorder = {
  async start(file, onTick) {
    const encoding = await startEncoding();
    const context = new AudioContext({ sampleRate, latencyHint: 'playback' });
    await context.audioWorklet.addModule(captureWorklet);
    const stream = await openMicrophone();
    const capture = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      channelCount: channels,
      channelCountMode: 'explicit',
    });
    context.createMediaStreamSource(stream).connect(capture);

    let seconds = 0;
    capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
      void encoding.add(data, seconds);
      seconds += data.length / sampleRate;
      onTick({ elapsedMs: Math.round(seconds * 1000), levelDb: levelDb(data) });
    };

    finishCurrent = async () => {
      capture.port.onmessage = null;
      closeMicrophone(stream);
      await context.close();
      await writeFile(file, await encoding.finish());
    };
  },

  async stop() {
    const finish = finishCurrent;
    finishCurrent = undefined;
    await finish?.();
  },
};
