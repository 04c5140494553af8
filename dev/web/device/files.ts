import type { AudioFiles } from '../../../services/platform';
import { requireNetwork } from './network';

const folder = () => navigator.storage.getDirectory();

const unlessMissing =
  <T>(fallback: T) =>
  (error: DOMException) =>
    error.name === 'NotFoundError' ? fallback : Promise.reject(error);

export async function openFile(name: string): Promise<File> {
  return (await (await folder()).getFileHandle(name)).getFile();
}

export async function writeFile(name: string, bytes: ArrayBuffer) {
  const handle = await (await folder()).getFileHandle(name, { create: true });
  await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
}

/** The browser's private file system in the place of the app's documents folder. */
export const files: AudioFiles = {
  size: name => openFile(name).then(file => file.size, unlessMissing(0)),

  read: async name =>
    new Uint8Array(await (await openFile(name)).arrayBuffer()),

  remove: async name =>
    (await folder()).removeEntry(name).catch(unlessMissing(undefined)),

  async upload(name, { url, headers }, { signal, onProgress }) {
    requireNetwork();
    const file = await openFile(name);
    signal.throwIfAborted();
    // `fetch` reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(header =>
      request.setRequestHeader(...header),
    );
    request.upload.onprogress = event => onProgress(event.loaded);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve(request.status);
      request.onloadend = () => reject(new Error('The upload did not finish'));
      request.send(file);
    });
  },
};
