import { useObservable } from '../../../hooks/useObservable';
import type { InboxMail } from '../../standInApi';
import { composedLink } from '../device/mail';

const SHOWN = 4;

export function Inbox({ inbox }: { inbox: InboxMail[] }) {
  return (
    <section>
      <h2>Inbox</h2>
      {inbox.length === 0 && (
        <p>Sign-in codes and exports arrive here, for any address.</p>
      )}
      {inbox.slice(0, SHOWN).map((mail, index) => (
        <details key={mail.id} open={index === 0}>
          <summary>
            <b>{mail.subject}</b> to {mail.to}
          </summary>
          <pre>{mail.text}</pre>
          {mail.attachments.map(({ filename, url }) => (
            <a key={url} href={url} target="_blank">
              {filename}
            </a>
          ))}
        </details>
      ))}
    </section>
  );
}

export function Composer() {
  const link = useObservable(composedLink);
  if (!link) {
    return null;
  }
  const { pathname, searchParams } = new URL(link);
  return (
    <section>
      <h2>Mail composer</h2>
      <pre>
        {`To: ${decodeURIComponent(pathname)}\nSubject: ${searchParams.get('subject')}\n\n${searchParams.get('body')}`}
      </pre>
      <a href={link}>Open in this computer’s mail app</a>
    </section>
  );
}
