import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AUDIO } from '../../domain/limits';
import { nullOn } from '../../functions/src/errors';
import type { AudioStore } from '../../functions/src/parts';
import { urlOf, type Layout } from '../stack/layout';
import { signGrant, type Grant } from './grants';

/** Keeps audio in a folder. The stand-ins' server honours its links. */
export function diskAudioStore(layout: Layout): AudioStore {
  const onDisk = (file: string) => path.join(layout.audio, file);
  const link = async (grant: Grant, expires: number) =>
    `${urlOf(layout.ports.standIns)}/files/${grant.file}?grant=${await signGrant(grant, expires)}`;

  return {
    uploadLink: async (file, size, expires) => ({
      url: await link({ method: 'PUT', file, size }, expires),
      headers: { 'Content-Type': AUDIO.mimeType },
    }),
    playbackLink: (file, expires) => link({ method: 'GET', file }, expires),
    read: file => readFile(onDisk(file)).catch(nullOn('ENOENT')),
    async write(file, audio) {
      await mkdir(path.dirname(onDisk(file)), { recursive: true });
      await writeFile(onDisk(file), audio);
    },
    removeFolder: folder =>
      rm(onDisk(folder), { recursive: true, force: true, maxRetries: 3 }),
  };
}
