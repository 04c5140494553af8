import { addSampleDebriefs } from '../../../dev/server/sampleDebriefs';
import { signInCodeRef } from '../../../functions/src/accounts/signInCodes';
import { OWNED_COLLECTIONS } from '../../../functions/src/database';
import { newAccount } from './accounts';
import { readyDebrief, uploadedDebrief } from './debriefs';
import { saleTo } from './sales';

/** An account with something in every collection, and all that could lead back to it. */
export async function busyAccount(server) {
  const account = await newAccount(server);
  const { uid, email } = account;
  await account.call('requestSignInCode', { email });
  await addSampleDebriefs(server, uid, 3);
  await (await readyDebrief(account)).call('deleteDebrief');
  await (await saleTo(account)).verify();
  const uploading = await uploadedDebrief(account);

  const documents = await Promise.all(OWNED_COLLECTIONS.map(account.all));
  const ids = documents.flat().map(({ id }) => id);
  const traces = [uid, email, signInCodeRef(server, email).id, ...ids];
  return { account, uploading, traces };
}
