import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  serverTimestamp,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { ROOT } from '../../../dev/stack/layout';
import { HOST } from '../../../dev/standInApi';
import { busyAccount } from './busyAccount';
import { testServer } from './testServer';
import { testStack } from './testStack';

/** Whether the rules let a request through. Any other failure stays one. */
export const isAllowed = request =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

/** The rules for one Jest file, over documents that the real server code has written. */
export function rulesUnderTest() {
  const server = testServer();
  const clients = {};
  const originals = {};
  let environment, uid;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: server.auth.app.options.projectId,
      firestore: {
        host: HOST,
        port: testStack.ports.firestore,
        rules: readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8'),
      },
    });
    ({ uid } = (await busyAccount(server)).account);
    clients.owner = environment.authenticatedContext(uid).firestore();
    clients.stranger = environment.authenticatedContext('stranger').firestore();
    clients.nobody = environment.unauthenticatedContext().firestore();
    for (const name of Object.keys(server.db)) {
      const { docs } = await server.firestore.collection(name).limit(1).get();
      originals[name] = docs[0]?.data();
    }
  }, 90_000);
  afterAll(() => environment.cleanup());

  /** A fresh document of the owner's, for one test to spoil. */
  async function stored(collection, change = {}) {
    const ref = server.firestore.collection(collection).doc(randomUUID());
    const data = { ...originals[collection], authUserId: uid, ...change };
    await ref.set(data);
    const as = who => doc(clients[who], ref.path);
    return {
      data,
      as,
      canEdit: (fields, who = 'owner') =>
        isAllowed(
          updateDoc(as(who), { updatedAt: serverTimestamp(), ...fields }),
        ),
    };
  }

  return { server, clients, stored };
}
