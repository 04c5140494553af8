import { createTransport } from 'nodemailer';
import type { Mailer } from '../parts';

export function smtpMailer(settings: { url: string; from: string }): Mailer {
  // The library's own timeouts are longer than a function lives.
  const transport = createTransport({
    url: settings.url,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({
        ...mail,
        from: settings.from,
        // A plain string would be parsed as a list of addresses.
        to: { name: '', address: to },
      });
    },
  };
}
