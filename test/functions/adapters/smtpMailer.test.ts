import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { exportMail } from '../../../functions/src/accounts/mails';
import { smtpMailer } from '../../../functions/src/adapters/smtpMailer';

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss'
      ? done(null, { user: username })
      : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('nobody') ? new Error('No such mailbox') : null),
  async onData(stream, { envelope }, done) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    received.push({ recipients, raw: await buffer(stream) });
    done();
  },
});

beforeAll(() => once(smtp.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => new Promise(resolve => smtp.close(resolve)));

const send = (mail, password = 'p%40ss') =>
  smtpMailer({
    url: `smtp://afterword:${password}@127.0.0.1:${smtp.server.address().port}`,
    from: 'Afterword <hello@example.com>',
  }).send(mail);

test('delivers the text and the attachment intact, to one recipient', async () => {
  const json = JSON.stringify({ company: 'Nestlé 株式会社 🎉'.repeat(500) });
  const mail = exportMail("o'brien+jobs@example.com", json);
  await send(mail);

  const [{ recipients, raw }] = received;
  const { from, subject, text, attachments } = await PostalMime.parse(
    String(raw),
  );
  expect(recipients).toEqual([mail.to]);
  expect(from).toEqual({ name: 'Afterword', address: 'hello@example.com' });
  expect([subject, text.trim()]).toEqual([mail.subject, mail.text]);
  expect(attachments).toMatchObject([
    { filename: 'afterword-export.json', mimeType: 'application/json' },
  ]);
  expect(String(Buffer.from(attachments[0].content))).toBe(json);
});

test.each([
  ['sam@example.com', 'guess', 'Wrong password'],
  ['nobody@example.com', undefined, 'No such mailbox'],
])('rejects when the server refuses (%#)', async (to, password, why) => {
  await expect(send(exportMail(to, '{}'), password)).rejects.toThrow(why);
});
