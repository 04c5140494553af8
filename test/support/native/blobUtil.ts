// A double of react-native-blob-util, with the traps of the real one.
import { Platform } from 'react-native';
import { phone } from './phone';

const WRAPPED = 'ReactNativeBlobUtil-file://';

/** Each request waits for the test to answer it. */
export const requests = [];

function bytesAt(path) {
  if (!phone.disk.has(path)) {
    throw new Error(`No such file '${path}'`);
  }
  return phone.disk.get(path);
}

function fetch(method, url, headers, body) {
  const request = {
    method,
    url,
    headers,
    body: body.startsWith(WRAPPED)
      ? (phone.disk.get(body.slice(WRAPPED.length)) ?? new Uint8Array())
      : body,
    isCancelled: false,
  };
  const task = new Promise((resolve, reject) => {
    request.respond = status => resolve({ info: () => ({ status }) });
    request.fail = message => reject(new Error(message));
  });
  requests.push(request);

  return Object.assign(task, {
    uploadProgress(listener) {
      request.progress = sent => listener(sent, request.body.length);
      return task;
    },
    cancel() {
      request.isCancelled = true;
      request.fail('canceled');
    },
  });
}

export default {
  fetch,
  wrap: path => WRAPPED + path,
  fs: {
    dirs: {
      get DocumentDir() {
        return phone.documents;
      },
    },
    exists: async path => phone.disk.has(path),
    stat: async path => ({ size: bytesAt(path).length }),
    readFile: async (path, encoding) =>
      Buffer.from(bytesAt(path)).toString(encoding),
    async unlink(path) {
      if (!phone.disk.delete(path) && Platform.OS === 'android') {
        throw new Error(`Failed to delete '${path}'`);
      }
    },
  },
};
