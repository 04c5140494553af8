import { MAX_LENGTH } from '../../../domain/limits';
import { assembleEmail, draftEmail } from '../../../functions/src/analysis';
import { details, draftOf, modelsAnswering } from './fixtures';

const brief = { details, talkingPoints: [], language: 'en' };
const names = { interviewerName: 'Sam Ortiz', displayName: 'Alex Kim' };
const draft = draftOf(90);
const [message] = draft.paragraphs;

const drafted = (change, more = {}) =>
  draftEmail(modelsAnswering({ ...draft, ...change }), { ...brief, ...more });

describe('length', () => {
  test.each([
    [[70], 70],
    [[120], 120],
    [[69, 100], 100],
    [[121, 100], 100],
    [[65, 140], 65],
    [[40, 125], 125],
    [[60, 10], 60],
  ])('of drafts with %j words it keeps %i', async (lengths, kept) => {
    const models = modelsAnswering(...lengths.map(words => draftOf(words)));
    expect(await draftEmail(models, brief)).toEqual(draftOf(kept));
    expect(models.requests).toHaveLength(lengths.length);
  });

  test('the second try hears the count, and its failure loses nothing', async () => {
    const models = modelsAnswering(draftOf(60), null);
    expect(await draftEmail(models, brief)).toEqual(draftOf(60));
    expect(models.requests[1].instructions).toContain('an email of 60 words');
  });

  test.each([4, 24, 251])('%i words is no email', async words => {
    await expect(drafted(draftOf(words))).rejects.toThrow(`${words} words`);
  });
});

describe('names are left to code', () => {
  test.each([
    [['Dear Mr. Ortez,', message]],
    [['Good afternoon Sammy,', message]],
    [['Sammy,', message]],
    [['Hi Priya, Tom and Helen,', message]],
    [['Dear Dr. Raman, Mr. Ellery and Ms. Oduya,', message]],
    [[`Hi Sammy, t${message.slice(1)}`]],
    [[message, 'Kind regards,', 'Jane Doe']],
    [[`Hi [Name],\n\n${message}\n\nBest wishes\n[Your name]`]],
  ])('the model’s own greeting and signature go (%#)', async paragraphs => {
    expect(await drafted({ paragraphs })).toEqual(draft);
  });

  test('short sentences at either end stay', async () => {
    const paragraphs = ['Highly enjoyable!', message, 'Thanks again.'];
    expect(await drafted({ paragraphs })).toMatchObject({ paragraphs });
  });

  test('a short sentence after a greeting stays', async () => {
    const { paragraphs } = await drafted({
      paragraphs: ['Hi Sam, thank you.', message],
    });
    expect(paragraphs).toEqual(['Thank you.', message]);
  });

  test.each([
    'Best wishes,\nJane',
    'Best wishes, [Your name]',
    'Best wishes, Jane Doe',
  ])('the sign-off %j loses its name', async signOff => {
    expect(await drafted({ signOff })).toEqual(draft);
  });

  test.each([
    ['en-GB', 'Dear Sammy', 'Hi'],
    ['es', '¡Hola, Sammy!', 'Hola'],
    ['de', 'Guten Tag Sam', 'Guten Tag'],
    ['fr', 'Bonjour [Nom],', 'Bonjour'],
  ])('in %s, %j gives %j', async (language, salutation, bare) => {
    expect(await drafted({ salutation }, { language })).toMatchObject({
      salutation: bare,
    });
  });

  test('a gap to fill is invalid, unless the user typed those brackets', async () => {
    const subject = 'Designer [Remote]';
    await expect(drafted({ subject })).rejects.toThrow('a gap in brackets');
    expect(
      await drafted(
        { subject },
        { details: { ...details, roleTitle: subject } },
      ),
    ).toMatchObject({ subject });
  });
});

describe('a redraft', () => {
  const previousBody = assembleEmail(draft, names).body;

  test('sees the last wording, without the names, and has to differ', async () => {
    const fresh = draftOf(90, 'Cheers');
    const models = modelsAnswering(draftOf(90, 'THANKS!'), fresh);
    expect(await draftEmail(models, { ...brief, previousBody })).toEqual(fresh);
    expect(models.requests[0].material.previousDraft).toEqual([message]);
  });

  test('fails if it is the same twice', async () => {
    await expect(drafted({}, { previousBody })).rejects.toThrow('same wording');
  });
});

describe('assembleEmail', () => {
  test.each([
    [names, 'Hi Sam,\n\nOne.\n\nTwo.\n\nBest wishes,\nAlex Kim'],
    [
      { interviewerName: null, displayName: null },
      'Hi [Interviewer],\n\nOne.\n\nTwo.\n\nBest wishes,',
    ],
  ])('lays the email out for %j', (given, body) => {
    expect(
      assembleEmail({ ...draft, paragraphs: ['One.', 'Two.'] }, given),
    ).toEqual({
      subject: 'Thank you',
      salutation: 'Hi',
      signOff: 'Best wishes,',
      body,
    });
  });

  test('keeps to the stored limits, with the signature and no half emoji', () => {
    const long = '🙏'.repeat(4000);
    const displayName = 'A'.repeat(MAX_LENGTH.name);
    const { subject, body } = assembleEmail(
      { subject: long, salutation: long, paragraphs: [long], signOff: long },
      { interviewerName: 'dr al/'.repeat(13), displayName },
    );
    expect(subject.length).toBeLessThanOrEqual(MAX_LENGTH.subject);
    expect(body.length).toBeLessThanOrEqual(MAX_LENGTH.body);
    expect(body.endsWith(displayName)).toBe(true);
    expect((subject + body).isWellFormed()).toBe(true);
  });
});
