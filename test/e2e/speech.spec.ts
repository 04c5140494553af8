import { setControls } from '../support/browser/backend';
import { getLaunchOptions } from '../support/browser/chromium';
import { expect, test } from '../support/browser/fixtures';
import {
  getWordErrorRate,
  PARAGRAPHS,
  SPEECH_WAV_PATH,
  synthesizeSpeech,
} from '../support/browser/speech';

const MAX_WORD_ERROR_RATE = 0.25;
const FULL_TEXT = PARAGRAPHS.join(' ');

test.use({ launchOptions: getLaunchOptions(SPEECH_WAV_PATH) });

test.beforeEach(async ({ app, user }) => {
  test.setTimeout(240_000);
  await setControls({ speech: 'pocketsphinx' });
  await app.signIn(user);
});

async function analyseTake(app) {
  await app.pressButton('Stop');
  await app.pressButton('Analyse');
  await app.getSection('Summary').waitFor({ timeout: 90_000 });
}

async function expectAccurateTranscript(app, user) {
  const [{ transcript }] = await user.listDocuments('analyses');
  await expect(app.getSection('Transcript')).toContainText(transcript);
  const errorRate = getWordErrorRate(FULL_TEXT, transcript);
  console.log(`Word error rate: ${Math.round(errorRate * 100)}%`);
  expect(errorRate).toBeLessThan(MAX_WORD_ERROR_RATE);
}

async function pauseAtSecond(app, second) {
  await app.waitForTimer(second);
  await app.pressButton('Pause');
  await app.getText('Paused').waitFor();
}

test('transcribes 40 s of speech from the uploaded audio', async ({
  app,
  user,
}) => {
  const durationSeconds = synthesizeSpeech(FULL_TEXT);
  await app.startRecording();
  await app.waitForTimer(Math.max(durationSeconds, 40));
  await analyseTake(app);

  await expectAccurateTranscript(app, user);
  expect(await user.listDocuments('profiles')).toMatchObject([{ credits: 2 }]);
});

// Each part has a third of the words, so a lost or reordered part exceeds MAX_WORD_ERROR_RATE.
test('transcribes three parts in order across two pauses and a reload', async ({
  app,
  page,
  user,
}) => {
  const marginSeconds = 2;
  let endSecond = synthesizeSpeech(PARAGRAPHS[0]) + marginSeconds;
  await app.startRecording();
  await pauseAtSecond(app, endSecond);

  endSecond += synthesizeSpeech(PARAGRAPHS[1]) + marginSeconds;
  await app.pressButton('Resume');
  await pauseAtSecond(app, endSecond);

  await page.reload();
  await app.pressButton(/Acme.*Unfinished/);
  endSecond += synthesizeSpeech(PARAGRAPHS[2]) + marginSeconds;
  await app.pressButton('Resume');
  await app.waitForTimer(endSecond);
  await analyseTake(app);

  await expectAccurateTranscript(app, user);
});
