import { cleanLine, wellFormed } from './text';

interface Mail {
  to: string | null;
  subject: string;
  body: string;
}

const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/g;

// URLSearchParams would write a space as "+", which mail apps show as it is.
export function mailtoLink({ to, subject, body }: Mail): string {
  const address = cleanLine(to ?? '')
    .split('@')
    .map(encodeURIComponent)
    .join('@');
  const line = encodeURIComponent(cleanLine(subject));
  const text = encodeURIComponent(wellFormed(body).replace(LINE_BREAK, '\r\n'));
  return `mailto:${address}?subject=${line}&body=${text}`;
}
