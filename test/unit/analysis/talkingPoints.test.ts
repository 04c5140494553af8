import { pickTalkingPoints } from '../../../functions/src/analysis';
import { details, modelsAnswering, transcript } from './fixtures';

const picked = answer =>
  pickTalkingPoints(
    modelsAnswering({ language: 'en', talkingPoints: [], ...answer }),
    transcript,
    details,
  );

test('keeps the first four points that can be shared', async () => {
  const longest = 'x'.repeat(120);
  const { talkingPoints } = await picked({
    talkingPoints: ['My sal\u200bary', `${longest}x`, longest, ...' aabcd'],
  });
  expect(talkingPoints).toEqual([longest, 'a', 'b', 'c']);
});

test.each([
  ['es', 'es'],
  [' EN_gb ', 'en-GB'],
  ['zh-Hant', 'zh-Hant'],
  ['', 'und'],
  ['English, and I have another offer', 'und'],
  ['en-x-pregnant', 'und'],
  ['en-Baby', 'und'],
])('the language %j is kept as %j', async (language, kept) => {
  expect(await picked({ language })).toMatchObject({ language: kept });
});
