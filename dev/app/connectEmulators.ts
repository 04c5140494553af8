import { connectAuthEmulator } from 'firebase/auth';
import * as firestore from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { Services } from '../../services/platform';
import { HOST, PROJECT_ID, type Ports } from '../standInApi';

export const DEMO_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo' };

export function connectEmulators(
  { app, auth }: Services['firebase'],
  ports: Ports,
) {
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  firestore.connectFirestoreEmulator(
    firestore.getFirestore(app),
    HOST,
    ports.firestore,
  );
  lite.connectFirestoreEmulator(lite.getFirestore(app), HOST, ports.firestore);
  connectFunctionsEmulator(getFunctions(app), HOST, ports.functions);
}
