import type { Storage } from 'firebase-admin/storage';
import { AUDIO } from '../../../domain/limits';
import { nullOn } from '../errors';
import type { AudioStore } from '../parts';

type Bucket = ReturnType<Storage['bucket']>;

const DELETES_AT_ONCE = 100;

export const bucketAudioStore = (bucket: Bucket): AudioStore => ({
  async uploadLink(path, size, expires) {
    const extensionHeaders = {
      'x-goog-content-length-range': `${size},${size}`,
      'x-goog-if-generation-match': '0',
    };
    const [url] = await bucket.file(path).getSignedUrl({
      version: 'v4',
      action: 'write',
      contentType: AUDIO.mimeType,
      extensionHeaders,
      expires,
    });
    const headers = { 'Content-Type': AUDIO.mimeType, ...extensionHeaders };
    return { url, headers };
  },

  async playbackLink(path, expires) {
    const [url] = await bucket
      .file(path)
      .getSignedUrl({ version: 'v4', action: 'read', expires });
    return url;
  },

  read: path =>
    bucket
      .file(path)
      .download()
      .then(([audio]) => audio, nullOn(404)),

  write: (path, audio) =>
    bucket
      .file(path)
      .save(audio, { contentType: AUDIO.mimeType, resumable: false }),

  // Not `deleteFiles`, which fails on a file that a second clean-up has just removed.
  async removeFolder(folder) {
    const [files] = await bucket.getFiles({ prefix: `${folder}/` });
    while (files.length > 0) {
      await Promise.all(
        files
          .splice(0, DELETES_AT_ONCE)
          .map(file => file.delete({ ignoreNotFound: true })),
      );
    }
  },
});
