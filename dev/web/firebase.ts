import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import {
  connectEmulators,
  DEMO_FIREBASE_OPTIONS,
} from '../app/connectEmulators';
import { portsFrom } from '../standInApi';

export const ports = portsFrom(Number(import.meta.env.BASE_PORT));

const app = initializeApp(DEMO_FIREBASE_OPTIONS);
const auth = initializeAuth(app, { persistence: browserLocalPersistence });

export const firebase = { app, auth };
connectEmulators(firebase, ports);
