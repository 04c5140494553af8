import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import type { Parts } from '../../functions/src/parts';
import { createServer, type Server } from '../../functions/src/server';
import { HOST, PROJECT_ID, type Ports } from '../standInApi';

/** Without these, Google's libraries look for a project and credentials on the network. */
export const OFFLINE_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};

/** The server's own code, in this process, on a stack's emulators. */
export function connect(ports: Ports, parts: Parts, projectId = PROJECT_ID) {
  // The Admin SDK takes an emulator's address only from the environment.
  Object.assign(process.env, OFFLINE_ENV, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  });
  return createServer(initializeApp({ projectId }, randomUUID()), parts);
}

export async function disconnect({ auth, firestore }: Server) {
  await firestore.terminate();
  await deleteApp(auth.app);
}
