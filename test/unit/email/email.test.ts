import fc from 'fast-check';
import {
  hasPlaceholder,
  isEdited,
  regreet,
  signed,
} from '../../../domain/email';
import { MAX_LENGTH } from '../../../domain/limits';

function emailTo(greeting, salutation = 'Hi') {
  const text = {
    subject: 'Thank you',
    body: `${salutation} ${greeting},\n\nThank you.\n\nBest wishes,`,
  };
  return { ...text, drafted: { ...text, salutation, signOff: 'Best wishes,' } };
}

const unnamed = emailTo('[Interviewer]');
const withBody = body => ({ ...unnamed, body });

describe('hasPlaceholder', () => {
  test.each([
    ['Thanks', 'Hi [Interviewer],', true],
    ['Thanks', 'Hi Sam,\n\nThanks, [ interviewer ].', true],
    ['Thanks', 'Hi [Interviewer,', true],
    ['For [Interviewer]', 'Hi Sam,', true],
    ['Analyst [Remote]', 'Hi Sam,\n\nYou were a kind interviewer.', false],
  ])('%j, %j: %s', (subject, body, expected) => {
    expect(hasPlaceholder({ subject, body })).toBe(expected);
  });
});

describe('regreet', () => {
  test('follows a name as it is added, corrected and removed', () => {
    const added = regreet(unnamed, { from: null, to: 'sam ortiz' });
    expect(added).toBe(emailTo('Sam').body);

    const corrected = regreet(withBody(added), {
      from: 'sam ortiz',
      to: 'Dr Sam Ortiz',
    });
    expect(corrected).toBe(emailTo('Dr. Ortiz').body);

    expect(
      regreet(withBody(corrected), { from: 'Dr Sam Ortiz', to: null }),
    ).toBe(unnamed.body);
  });

  test('keeps edits below the greeting, with their line ends', () => {
    const email = withBody('Hi [Interviewer],\r\n\r\nMy own $& words.');
    expect(regreet(email, { from: null, to: 'Sam' })).toBe(
      'Hi Sam,\r\n\r\nMy own $& words.',
    );
  });

  test.each(['Dear Sammy,\n\nThanks.', 'Hi [Interviewer], thanks!', ''])(
    'leaves the user’s own opening alone: %j',
    body => {
      expect(regreet(withBody(body), { from: null, to: 'Sam' })).toBe(body);
    },
  );

  test('puts no English into another language’s greeting', () => {
    expect(
      regreet(emailTo('Ana', 'Hola'), { from: 'Ana', to: 'Ana y Luis' }),
    ).toBe(emailTo('Ana, Luis', 'Hola').body);
  });
});

describe('signed', () => {
  test('adds the name once', () => {
    const body = signed(withBody(`${unnamed.body}\n`), ' Alex  Kim ');
    expect(body).toBe(`${unnamed.body}\nAlex Kim`);
    expect(signed(withBody(body), 'Alex Kim')).toBe(body);
  });

  test.each([
    [unnamed.body, null],
    [unnamed.body, ' '],
    [`${unnamed.body} Al`, 'Alex'],
    ['Hi Sam,\n\nCheers', 'Alex'],
  ])('leaves %j alone for %j', (body, name) => {
    expect(signed(withBody(body), name)).toBe(body);
  });
});

test('a name never makes a body too long to save', () => {
  const body = 'Hi Al,\n' + '\nBest wishes,'.padStart(MAX_LENGTH.body - 7, 'x');
  expect(signed(withBody(body), 'Alex')).toBe(body);
  expect(regreet(withBody(body), { from: 'Al', to: 'Alison' })).toBe(body);
});

describe('isEdited', () => {
  const names = { interviewerName: 'Sam', displayName: 'Alex' };

  test.each([
    { subject: 'Thanks!' },
    { body: unnamed.body.replace('Thank you', 'Many thanks') },
    { body: emailTo('Sammy').body },
    { body: `${unnamed.body}\nAlex\n07700 900123` },
  ])('sees %j', change => {
    expect(isEdited({ ...unnamed, ...change }, names)).toBe(true);
  });

  test('is false for a draft that the names have not reached yet', () => {
    expect(isEdited(unnamed, names)).toBe(false);
  });

  test('is false after any run of renaming and signing', () => {
    const step = fc.constantFrom(null, 'Sam', 'Dr Nwosu', 'Ana & Tom', 'sign');
    fc.assert(
      fc.property(fc.array(step), steps => {
        const now = { interviewerName: null, displayName: null };
        let email = unnamed;
        for (const to of steps) {
          if (to === 'sign') {
            now.displayName = 'Alex';
            email = withBody(signed(email, 'Alex'));
          } else {
            email = withBody(regreet(email, { from: now.interviewerName, to }));
            now.interviewerName = to;
          }
        }
        expect(isEdited(email, now)).toBe(false);
        expect(hasPlaceholder(email)).toBe(now.interviewerName === null);
      }),
      { seed: 4 },
    );
  });
});
