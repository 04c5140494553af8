import { addSampleDebriefs } from '../../../dev/server/sampleDebriefs';
import { OWNED_COLLECTIONS } from '../../../functions/src/database';
import { newAccount } from '../../support/server/accounts';
import { readyDebrief } from '../../support/server/debriefs';
import { outcomeOf } from '../../support/server/outcomes';
import { testServer, TRANSCRIPT } from '../../support/server/testServer';
import { withMailDown } from '../../support/server/variants';

const server = testServer();

async function exportOf(account, input?) {
  await account.call('exportData', input);
  const { to, attachments } = server.mailer.sent.at(-1);
  expect(to).toBe(account.email);
  expect(attachments).toHaveLength(1);
  return attachments[0].content;
}

test('mails the account’s own records to its own address', async () => {
  const account = await newAccount(server);
  const other = await newAccount(server);
  const { id } = await readyDebrief(account);
  await readyDebrief(other);

  const json = await exportOf(account, { email: other.email });
  const exported = JSON.parse(json);
  expect(Object.keys(exported)).toEqual(['exportedAt', ...OWNED_COLLECTIONS]);
  expect(exported).toMatchObject({
    profiles: [{ email: account.email, credits: 2 }],
    debriefs: [{ id, createdAt: expect.stringMatching(/^\d{4}-.*Z$/) }],
    analyses: [{ transcript: TRANSCRIPT }],
    followUpEmails: [{ debriefId: id }],
  });
  expect(exported.creditLedger).toHaveLength(2);
  expect(json).not.toContain(other.uid);
});

test('says so when the mail cannot be sent', async () => {
  const account = await newAccount(server);
  const call = account.call('exportData', null, withMailDown(server));
  expect(await outcomeOf(call)).toBe('mail_failed');
});

test('2,000 debriefs fit in a mail of 25 MB', async () => {
  const account = await newAccount(server);
  const ids = await addSampleDebriefs(server, account.uid, 2000);

  const json = await exportOf(account);
  const { debriefs, analyses, followUpEmails } = JSON.parse(json);
  for (const documents of [debriefs, analyses, followUpEmails]) {
    expect(documents.map(({ id }) => id).sort()).toEqual(ids.toSorted());
  }
  expect(Buffer.from(json).toString('base64').length).toBeLessThan(24e6);
}, 240_000);
