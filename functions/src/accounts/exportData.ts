import { Timestamp } from 'firebase-admin/firestore';
import type { Profile } from '../../../domain/documents';
import { OWNED_COLLECTIONS, ownedBy } from '../database';
import { refuseAs } from '../errors';
import type { Server } from '../server';
import { spendCostlyCall } from './caller';
import { exportMail } from './mails';

const withReadableTimes = (_key: string, value: unknown) =>
  value instanceof Timestamp ? value.toDate().toISOString() : value;

export async function exportData(
  server: Server,
  { authUserId: uid, email }: Profile,
) {
  await spendCostlyCall(server, uid);
  const collections = await Promise.all(
    OWNED_COLLECTIONS.map(async name => {
      const { docs } = await ownedBy(server.firestore, name, uid).get();
      return [name, docs.map(doc => doc.data())] as const;
    }),
  );
  const json = JSON.stringify(
    { exportedAt: new Date(server.now()), ...Object.fromEntries(collections) },
    withReadableTimes,
  );
  await server.mailer
    .send(exportMail(email, json))
    .catch(refuseAs('mail_failed'));
}
