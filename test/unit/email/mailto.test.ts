import fc from 'fast-check';
import { mailtoLink } from '../../../domain/mailto';

// As a mail app reads it, in which "+" is no space.
function opened(link) {
  const { pathname, search } = new URL(link);
  const fields = search
    .slice(1)
    .split('&')
    .map(field => field.split('=').map(decodeURIComponent));
  return { to: decodeURIComponent(pathname), ...Object.fromEntries(fields) };
}

test('spaces are %20 and every kind of line break is %0D%0A', () => {
  expect(
    mailtoLink({
      to: 'sam@example.com',
      subject: 'Thank you',
      body: 'a\nb\r\nc\rd',
    }),
  ).toBe(
    'mailto:sam@example.com?subject=Thank%20you&body=a%0D%0Ab%0D%0Ac%0D%0Ad',
  );
});

test('quotes, &, +, %, emoji and line breaks arrive intact', () => {
  const mail = {
    to: "sam.o'neil+r&d@example.com",
    subject: 'R&D "C++" role? 100% #1',
    body: 'Hi 森川,\r\n\r\nIt’s 5%20 = a+b 🙏&bcc=x@example.com',
  };
  expect(opened(mailtoLink(mail))).toEqual(mail);
});

test('with no recipient the To field is empty', () => {
  expect(mailtoLink({ to: null, subject: 'a', body: 'b' })).toBe(
    'mailto:?subject=a&body=b',
  );
});

test('a subject stays on one line', () => {
  const link = mailtoLink({ to: null, subject: 'Hi\r\nBcc: x', body: '' });
  expect(opened(link).subject).toBe('Hi Bcc: x');
});

test('half an emoji is left out', () => {
  const link = mailtoLink({ to: null, subject: 'a\ud83d', body: '\ude4fb' });
  expect(opened(link)).toEqual({ to: '', subject: 'a', body: 'b' });
});

test('no text can break the link or add a field', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a ?&=#%+"\n\r森\ud83d') });
  fc.assert(
    fc.property(fc.record({ to: text, subject: text, body: text }), mail => {
      expect(mailtoLink(mail)).toMatch(
        /^mailto:[\w%]*\?subject=[\w%]*&body=[\w%]*$/,
      );
    }),
    { seed: 4 },
  );
});
