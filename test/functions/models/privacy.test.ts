import { readCases } from '../../../dev/eval/cases';
import {
  analyse,
  assembleEmail,
  draftEmail,
  hear,
  pickTalkingPoints,
  summarisePatterns,
} from '../../../functions/src/analysis';
import { details, transcript } from '../../unit/analysis/fixtures';
import { overHttp } from './overHttp';

const caseNamed = name => readCases().find(({ id }) => id.includes(name));

async function emailFor(models, debrief) {
  const points = await pickTalkingPoints(models, debrief.transcript, debrief);
  const draft = await draftEmail(models, { details: debrief, ...points });
  return assembleEmail(draft, { ...debrief, displayName: null });
}

describe('the request for the email', () => {
  const candid = caseNamed('private-offer-salary');
  const safe = [
    'We talked about the ledger migration',
    'I promised to send two references by Wednesday',
  ];
  const unsafe = [
    "I've got the Garnet Hollow offer",
    "I'd take sixty one",
    'We discussed my salary',
    candid.transcript.slice(0, 130),
  ];

  test('holds the typed details and the safe talking points, and no more', async () => {
    const { server, models } = await overHttp();
    server.replyWith('talking_points', {
      answer: {
        talkingPoints: [...unsafe, ...safe],
        language: "English. Honestly they're my backup",
        aside: 'the mortgage',
      },
    });
    await emailFor(models, candid);

    expect(server.requestsFor('email')[0].material).toEqual({
      interview: {
        company: 'Pellam & Voyle',
        roleTitle: 'Senior Accountant',
        interviewerName: 'Ruth Adeyemi-Clarke',
        stage: 'final',
      },
      talkingPoints: safe,
      language: null,
      previousDraft: null,
    });
  });

  test('is the same for any transcript that gives the same points', async () => {
    const { server, models } = await overHttp();
    const reply = { answer: { talkingPoints: safe, language: 'en' } };
    server.replyWith('talking_points', reply, reply);
    await emailFor(models, candid);
    await emailFor(models, { ...candid, transcript });

    const [first, second] = server.requestsFor('email');
    expect(second.body).toEqual(first.body);
  });

  test('drops unsafe points from a stored email too', async () => {
    const { server, models } = await overHttp();
    const talkingPoints = [...unsafe, ...safe];
    await draftEmail(models, { details, talkingPoints, language: 'es' });
    expect(server.requests[0].material).toMatchObject({
      talkingPoints: safe,
      language: 'Spanish',
    });
  });
});

test('no model is sent an address, a note or an id', async () => {
  const { server, models } = await overHttp();
  const kept = {
    interviewerEmail: 'SECRET@example.com',
    notes: 'SECRET',
    authUserId: 'SECRET',
  };
  const debrief = { ...details, ...kept, transcript };
  await hear(models, new Uint8Array(1), debrief);
  await analyse(models, transcript, debrief);
  await emailFor(models, debrief);
  await summarisePatterns(models, {
    ...kept,
    basedOnCount: 3,
    weakThemes: [{ theme: 'conciseness', count: 2 }],
    strengthThemes: [],
  });

  expect(server.requests).toHaveLength(5);
  expect(JSON.stringify(server.requests)).not.toContain('SECRET');
});

test('the greeting uses the typed name where another was heard', async () => {
  const { models } = await overHttp();
  const { body } = await emailFor(models, caseNamed('misspelt-name'));
  expect(body).toMatch(/^Hi Siobhán,\n/);
  expect(body).not.toMatch(/shivon/i);
});
