import fc from 'fast-check';
import { readCases } from '../../../dev/eval/cases';
import { greetingName } from '../../../domain/greeting';

const greets = (name, typings) =>
  test.each(typings)(`%j greets ${name}`, typed => {
    expect(greetingName(typed)).toBe(name);
  });

const greetsEach = pairs =>
  test.each(pairs)('%j greets %s', (typed, name) => {
    expect(greetingName(typed)).toBe(name);
  });

describe('one name, however it is typed', () => {
  greets('Sam', [
    'Sam',
    'Sam Ortiz',
    'sam ortiz',
    'SAM ORTIZ',
    'sAM oRTIZ',
    'SAm Ortiz',
    '  Sam\u00a0 Ortiz\u200b\n',
    'Ｓａｍ　Ｏｒｔｉｚ',
    'Sam.',
    'Sam O.',
    'Sam 😊',
    'Sam?',
    '"Sam Ortiz"',
    'Ortiz, Sam',
    'ortiz,sam',
    'ORTIZ Sam',
    'Ortiz, Sam J.',
    'Ortiz Jr., Sam',
    'van der Berg, Sam',
    'García López, Sam',
    'J. Sam Ortiz',
  ]);
});

describe('a name with more beside it', () => {
  greets('Sam', [
    'Sam Ortiz (Hiring Manager)',
    'Sam Ortiz (HR, I think',
    'Sam Ortiz [Acme]',
    'Sam Ortiz - CTO',
    'Sam Ortiz – Head of Trust & Safety',
    'Sam Ortiz | Acme',
    'Sam Ortiz / Engineering Manager',
    'Sam Ortiz, Acme',
    'Sam Ortiz, Mothlight Studio',
    'Sam Ortiz, Supply Chain Manager',
    'Sam Ortiz, Global Supply Chain Manager',
    'Sam Ortiz, Managing Director of Acme',
    'Sam Ortiz, Global Head of Talent',
    'Sam Ortiz, Head of Research and Insights',
    'Sam Ortiz, VP, Sales & Marketing',
    'Sam Ortiz, R&D',
    'Sam, CTO, Acme',
    'Sam, the recruiter',
    'Sam, Platform Engineering',
    'Ortiz, Sam - Recruiter',
    'Sam Ortiz Director of Engineering',
    'Sam from HR',
    'Sam at Pellam & Voyle',
    'Sam @ Acme',
    'Sam something',
    'Sam et al.',
    'Sam and a governor',
    'Sam or Sammy',
    "Sam, didn't catch his surname",
    'Sam Ortiz (she/her)',
    'Sam Ortiz they/them',
    'Sam Ortiz, He/Him/His',
    'Sam Ortiz Jr.',
    'Sam Ortiz, Jr.',
    'Sam Ortiz, Ph.D.',
    'Sam Ortiz, M.Sc.',
    'Sam Ortiz, MS, CCRN, FAAN',
    'Hiring manager: Sam Ortiz',
    'Recruiter - Sam',
    'Hiring manager (Sam)',
    'the recruiter Sam',
    'a guy called Sam',
    'CTO Sam Ortiz',
    'I think it was Sam',
    'Sam Ortiz +44 7700 900123',
    'Sam Ortiz https://example.com/in/sam-ortiz',
    'Sam Ortiz · 2nd',
  ]);
});

describe('pasted addresses', () => {
  greets('Sam', [
    'Sam Ortiz <s.ortiz@example.com>',
    '"Ortiz, Sam" <so@example.com>',
    'Sam (sortiz@example.com)',
    'sam.ortiz@example.com',
    'mailto:SAM_ORTIZ+jobs@example.co.uk',
  ]);
});

describe('titles', () => {
  greets('Dr. Nwosu', [
    'Dr. Amara Nwosu',
    'dr amara nwosu',
    'DR. AMARA NWOSU',
    'Dr.Nwosu',
    'Dr. A. Nwosu',
    'Dr. J.R. Nwosu',
    'Nwosu, Dr. Amara',
    'Dr. Amara Nwosu, MD',
    'Dr Amara Nwosu FRCS',
    'Dr. Amara Nwosu III',
    'Consultant Dr Nwosu',
  ]);
  greetsEach([
    ['Mrs. Eleanor Pryce', 'Mrs. Pryce'],
    ['Mx Rowan Lee', 'Mx. Lee'],
    ['professor ada byron', 'Professor Byron'],
    ['Prof. Dr. Hans Müller', 'Prof. Müller'],
    ['Assoc. Prof. Ada Byron', 'Prof. Byron'],
    ['Frau Anke Weiß', 'Frau Weiß'],
    ['Sir Ian Blake', 'Sir Ian'],
    ['Dr. Anna van der Berg', 'Dr. van der Berg'],
    ['Dr. Maria De Luca', 'Dr. De Luca'],
    ['Dr. Jack Ma', 'Dr. Ma'],
    ['Dr Ng', 'Dr. Ng'],
    ['Mr. Anthony Head', 'Mr. Head'],
    ['Ms Sales', 'Ms. Sales'],
    ["mr o'neil", "Mr. O'Neil"],
    ['MS MCDONALD', 'Ms. McDonald'],
    ['Ms Ruth Adeyemi-Clarke', 'Ms. Adeyemi-Clarke'],
  ]);
});

describe('names that look like something else', () => {
  greetsEach([
    ['Al Smith', 'Al'],
    ['ED JONES', 'Ed'],
    ['Van Tran', 'Van'],
    ['An Nguyen', 'An'],
    ['Na Li', 'Na'],
    ['Guy Martin', 'Guy'],
    ['Dean Porter', 'Dean'],
    ['Kim Banks', 'Kim'],
    ['Md. Rahim Uddin', 'Rahim'],
    ['Maria Sales', 'Maria'],
    ['DeShawn Cole', 'DeShawn'],
    ['mary-jane watson', 'Mary-Jane'],
    ['Robert "Bob" Smith', 'Robert'],
    ['AJ Patel', 'AJ'],
    ['tj miller', 'TJ'],
    ['A.J. Patel', 'A.J.'],
    ['j. smith', 'J. Smith'],
    ['LI Wei', 'Wei'],
    ['van der Berg', 'van der Berg'],
    ['morikawa-san', 'Morikawa-san'],
  ]);
});

describe('other scripts and accents', () => {
  greetsEach([
    ['森川 美咲', '森川 美咲'],
    ['森川　美咲（人事）', '森川 美咲'],
    ['森川 美咲 Misaki Morikawa', '森川 美咲'],
    ['王 伟', '王 伟'],
    ['𠮷田 花', '𠮷田 花'],
    ['ジョン・スミス', 'ジョン・スミス'],
    ['김민수', '김민수'],
    ['wang wei', 'Wang Wei'],
    ['Wei Wang', 'Wei'],
    ['Kim Min-jun', 'Kim Min-jun'],
    ['Nguyễn Văn An', 'Nguyễn Văn An'],
    ['ольга веретенникова', 'Ольга'],
    ['ÉLODIE MARTIN', 'Élodie'],
    ['Siobha\u0301n Keaveney', 'Siobhán'],
    ['ALİ YILMAZ', 'Ali'],
    ['ნინო ბერიძე', 'ნინო'],
    ['प्रिया रमन', 'प्रिया'],
    ['ليلى حداد', 'ليلى'],
  ]);
});

describe('panels', () => {
  greets('Priya, Tom and Helen', [
    'Priya Raman, Tom Ellery and Helen Oduya',
    'Priya Raman, Tom Ellery, and Helen Oduya',
    'priya, tom & helen',
    'PRIYA, TOM AND HELEN',
    'Priya, Tom, Helen',
    'Priya/Tom/Helen',
    'Priya + Tom + Helen',
    'Panel: Priya, Tom and Helen',
    'Raman, Priya; Ellery, Tom; Oduya, Helen',
    'Priya - director, Tom - finance, Helen - liaison',
  ]);
  greets('Priya and Tom', [
    'Priya Raman, Tom Ellery',
    'Priya&Tom',
    'Priya y Tom',
    'Priya (director), Tom (finance)',
    'Priya the recruiter and Tom',
    'Priya Raman, Director, Tom Ellery, Finance',
    'Raman, Priya and Ellery, Tom',
    'Priya, Tom and two others',
    'Priya and Tom from Acme',
    'Priya Raman <p@example.com>, Tom Ellery <t@example.com>',
    '"Raman, Priya" <p@example.com>, Tom Ellery <t@example.com>',
  ]);
  greetsEach([
    ['Dr. Amara Nwosu & Sam Ortiz', 'Dr. Nwosu and Sam'],
    ['Sam Ortiz and AJ', 'Sam and AJ'],
    ['Mr and Mrs Smith', 'Mr. and Mrs. Smith'],
    ['森川 美咲、田中 健', '森川 美咲 and 田中 健'],
    ['王伟，李娜', '王伟 and 李娜'],
  ]);
});

describe('no name', () => {
  greets('[Interviewer]', [
    null,
    '',
    ' \u200b',
    '?',
    '-',
    'n/a',
    'N.A.',
    'NA',
    'TBC',
    'unknown',
    'not sure',
    'no idea',
    'don’t know',
    "Can't remember",
    "didn't catch her name",
    'HR',
    'Dr.',
    'Interviewer',
    '[Interviewer]',
    'the hiring manager',
    'The Hiring Manager',
    'Warehouse Manager',
    'Machine Learning Engineer',
    'Head of Design',
    'an HR person',
    'my future boss',
    'some guy from Acme',
    'panel of 3',
    'two engineers',
    '3 people',
    'sortiz@example.com',
    'talent.team@example.com',
  ]);
});

describe('the evaluation cases', () => {
  greetsEach(readCases().map(c => [c.interviewerName, c.expect.greeting]));
});

test('anything typed gives one tidy line of bounded length', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'Sam|ORTIZ|Dr|van|HR|and|森|J|a@b.co'.split('|')),
    fc.constantFrom(...' ,;&/()"-.:\n\ud83d'),
    fc.constant(' '),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), pieces => {
      const name = greetingName(pieces.join('').slice(0, 80));
      expect(name).toMatch(/^\S+( \S+)*$/);
      expect(name.isWellFormed()).toBe(true);
      expect(name.length).toBeLessThan(200);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
