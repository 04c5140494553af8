import {
  detailsSchema,
  emailAddressSchema,
  signInCodeSchema,
} from '../../domain/inputs';
import { DETAILS } from '../support/samples';

const problemsOf = (schema, typed) =>
  schema.safeParse(typed).error?.issues.map(issue => issue.message);

it.each([
  ' Sam@Example.COM ',
  'sam@example.com\n',
  '\u200bsam@example.com\u00a0',
  'Sam Ortiz <sam@example.com>',
  'mailto:sam@example.com',
  'sam@example.com,',
  'ｓａｍ＠example.com',
])('reads the address %j', typed => {
  expect(emailAddressSchema.parse(typed)).toBe('sam@example.com');
});

it.each(["o'brien+jobs@mail.example.co.uk", 'josé@example.es'])(
  'accepts %j',
  address => {
    expect(emailAddressSchema.parse(address)).toBe(address);
  },
);

it.each([
  'sam',
  'sam@example',
  'sam @example.com',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
  'a@example.com?bcc=b',
])('refuses the address %j', typed => {
  expect(problemsOf(emailAddressSchema, typed)).toEqual(['notAnAddress']);
});

it.each(['123 456', ' 123-456\n', '１２３４５６'])(
  'reads the code %j',
  typed => {
    expect(signInCodeSchema.parse(typed)).toBe('123456');
  },
);

it('tidies details as people type and paste them, and leaves tidy ones alone', () => {
  const typed = {
    ...DETAILS,
    company: '  Nestle\u0301\u00a0 UK\n',
    interviewerName: ' ',
    interviewerEmail: '',
  };
  const tidy = { ...DETAILS, company: 'Nestlé UK', interviewerName: null };
  expect([typed, tidy].map(details => detailsSchema.parse(details))).toEqual([
    tidy,
    tidy,
  ]);
});

it.each([
  [{ company: ' \u200b ' }, 'required'],
  [{ roleTitle: 'x'.repeat(81) }, 'tooLong'],
  [{ interviewerEmail: 'sam@' }, 'notAnAddress'],
  [{ interviewDate: '2027-02-30' }, 'notADate'],
])('names what is wrong with %j', (change, problem) => {
  expect(problemsOf(detailsSchema, { ...DETAILS, ...change })).toEqual([
    problem,
  ]);
});
