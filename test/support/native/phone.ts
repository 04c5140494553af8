import { Platform } from 'react-native';

/** What the doubles of the native libraries share. */
export const phone = {
  documents: '',
  disk: new Map<string, Uint8Array>(),

  reset(os: 'ios' | 'android') {
    Platform.OS = os;
    phone.documents = '/apps/first/Documents';
    phone.disk.clear();
  },

  save: (file: string, bytes: Uint8Array) =>
    phone.disk.set(`${phone.documents}/${file}`, bytes),

  /** iOS moves the app's folder at each update. */
  updateApp() {
    const before = phone.documents;
    phone.documents = '/apps/second/Documents';
    phone.disk = new Map(
      [...phone.disk].map(([path, bytes]) => [
        path.replace(before, phone.documents),
        bytes,
      ]),
    );
  },
};

export const PLATFORMS = ['ios', 'android'] as const;

/** Native work finishes on another thread, after all pending JavaScript. */
export const nativeTurn = () => new Promise(resolve => setImmediate(resolve));
