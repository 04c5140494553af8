import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Transcriber } from '../../functions/src/analysis/models';

const run = promisify(execFile);

const CONVERTER = 'ffmpeg';
const RECOGNISER = 'pocketsphinx_continuous';
const TO_16_KHZ_MONO = '-nostdin -v error -i take.m4a -ar 16000 -ac 1 take.wav';
const RECOGNISE = '-infile take.wav -maxhmmpf 3000 -logfn log';

export const hasPocketSphinx = (): boolean =>
  [CONVERTER, RECOGNISER].every(
    program => !spawnSync(program, { stdio: 'ignore' }).error,
  );

/** Really hears the audio: English only, roughly, and with no use for hints. */
export const pocketSphinx: Transcriber = {
  async transcribe({ audio }, signal) {
    const cwd = await mkdtemp(join(tmpdir(), 'afterword-speech-'));
    const options = { cwd, signal };
    try {
      await writeFile(join(cwd, 'take.m4a'), audio);
      await run(CONVERTER, TO_16_KHZ_MONO.split(' '), options);
      const { stdout } = await run(RECOGNISER, RECOGNISE.split(' '), options);
      return stdout.trim().replace(/\s+/g, ' ');
    } finally {
      await rm(cwd, { recursive: true, force: true });
    }
  },
};
