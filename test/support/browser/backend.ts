import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { urlOf } from '../../../dev/stack/layout';
import { askStandIns } from '../../../dev/standInApi';
import { testStack } from '../server/testStack';

const { ports, audio: audioDirectory } = testStack;

export const PREVIEW_URL = urlOf(ports.preview);

/** Sets the dev panel's `speech`, `script` and `modelFails` controls. */
export const setControls = controls =>
  askStandIns(ports, 'setControls', controls);

/** Returns the messages sent to `address`, newest first. */
export async function listMail(address) {
  const { inbox } = await askStandIns(ports, 'overview');
  return inbox.filter(message => message.to === address);
}

export const readAudioFile = audioPath =>
  readFileSync(path.join(audioDirectory, audioPath));

/** Returns the audio store's file paths that contain `id`, a uid or a debrief id. */
export const listAudioFiles = id =>
  readdirSync(audioDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .filter(filePath => filePath.includes(id));
