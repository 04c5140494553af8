import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import type { Services } from '../platform';

export function startFirebase(options: FirebaseOptions): Services['firebase'] {
  const app = initializeApp(options);
  const auth = initializeAuth(app, {
    persistence: getReactNativePersistence(createAsyncStorage('firebase-auth')),
  });
  return { app, auth };
}
