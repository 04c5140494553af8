import { toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type { AudioFiles } from '../platform';

const { fs } = BlobUtil;

/** A plain path: on iOS, `exists` and `unlink` mishandle a `file://` address. */
export const pathOf = (file: string) => `${fs.dirs.DocumentDir}/${file}`;

export const files: AudioFiles = {
  async size(file) {
    const path = pathOf(file);
    return (await fs.exists(path)) ? (await fs.stat(path)).size : 0;
  },

  read: async file => toByteArray(await fs.readFile(pathOf(file), 'base64')),

  async remove(file) {
    const path = pathOf(file);
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },

  async upload(file, { url, headers }, { signal, onProgress }) {
    const path = pathOf(file);
    // The library would send a missing file as an empty body.
    if (!(await fs.exists(path))) {
      throw new Error(`There is no file ${file} to upload.`);
    }
    if (signal.aborted) {
      throw new Error('The upload was cancelled.');
    }

    const request = BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(path));
    const cancel = () => request.cancel();
    signal.addEventListener('abort', cancel);
    try {
      const response = await request.uploadProgress(sent => onProgress(sent));
      return response.info().status;
    } finally {
      signal.removeEventListener('abort', cancel);
    }
  },
};
