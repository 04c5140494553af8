import { frameSeconds, readM4a } from '../../functions/src/debriefs/m4a';
import { readAudioFile } from '../support/browser/backend';
import { expect, test } from '../support/browser/fixtures';
import { listLocalFiles } from '../support/browser/storage';

async function readStoredRecording(app, user) {
  await app.getSection('Summary').waitFor();
  const [{ audioPath }] = await user.listDocuments('debriefs');
  return readM4a(readAudioFile(audioPath));
}

test.beforeEach(({ app, user }) => app.signIn(user));

test('check 3: recording limit', async ({ app, user }) => {
  test.setTimeout(240_000);
  await app.startRecording();
  await app.waitForTimer(120);
  await expect(app.getByRole('heading', 'Review Audio')).toBeVisible();
  expect(await app.getTimerSeconds()).toBe(120);

  await app.pressButton('Analyse');
  const { format, frames } = await readStoredRecording(app, user);
  expect(frames.length * frameSeconds(format)).toBeCloseTo(120, 1);
});

test('stores the recording as mono AAC', async ({ app, user }) => {
  await app.recordTake(11);
  await app.pressButton('Analyse');

  const { format } = await readStoredRecording(app, user);
  expect(format).toMatchObject({
    codec: 'mp4a.40.2',
    numberOfChannels: 1,
    sampleRate: 44_100,
  });
});

test('check 4: too short', async ({ app, page, user }) => {
  await app.recordTake(5);
  await app.pressButton('Analyse');
  await expect(app.getText('Too short — say a bit more.')).toBeVisible();

  // Allows time for an erroneous upload to reach the server.
  await page.waitForTimeout(2000);
  expect(await user.listDocuments('debriefs')).toEqual([]);
  expect(await user.listDocuments('profiles')).toMatchObject([{ credits: 3 }]);
});

test('"Keep for later" lists the take on Home', async ({ app }) => {
  await app.recordTake(1);
  await app.getByRole('heading', 'Review Audio').waitFor();
  await app.pressButton('Close');
  await app.pressButton('Keep for later');

  await expect(app.getButton(/Acme.*Unfinished/)).toBeVisible();
});

test.describe('without microphone permission', () => {
  test.use({ permissions: [] });
  test.beforeEach(({ app }) => app.startRecording());

  test('check 5: microphone denied', async ({ app }) => {
    await expect(app.getText('Afterword needs your microphone')).toBeVisible();
    await expect(app.getButton('Open Settings')).toBeVisible();
    await expect(app.getByRole('timer')).toBeHidden();
  });

  test('can record after permission is granted in Settings', async ({
    app,
    page,
    context,
  }) => {
    await app.pressButton('Open Settings');
    await context.grantPermissions(['microphone']);
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await app.pressButton('Record');

    await expect.poll(() => app.getTimerSeconds()).toBeGreaterThan(0);
  });
});

test('Discard deletes the local recording', async ({ app, page }) => {
  await app.recordTake(1);
  await expect.poll(() => listLocalFiles(page)).toHaveLength(1);
  await app.pressButton('Close');
  await app.pressDialogButton('Discard');

  await expect(app.getText('No debriefs yet')).toBeVisible();
  expect(await listLocalFiles(page)).toEqual([]);
});

test('a double tap on Pause does not resume', async ({ app }) => {
  await app.startRecording();
  await app.waitForTimer(1);
  await app.getButton('Pause').dblclick({ delay: 50 });

  await expect(app.getButton('Resume')).toBeEnabled();
});

test('a paused take resumes after a restart', async ({ app }) => {
  await app.startRecording();
  await app.waitForTimer(3);
  await app.pressButton('Pause');
  await app.getText('Paused').waitFor();
  const recordedSeconds = await app.getTimerSeconds();

  await app.restartOffline();
  await app.pressButton(/Acme.*Unfinished/);
  expect(await app.getTimerSeconds()).toBe(recordedSeconds);
  await app.pressButton('Resume');
  await app.waitForTimer(recordedSeconds + 1);
});

test.describe('Review Audio with two 3 s parts', () => {
  test.beforeEach(async ({ app }) => {
    await app.recordTake(3);
    await app.pressButton('Keep recording');
    await app.waitForTimer(6);
    await app.pressButton('Stop');
  });

  test('plays from the first part into the second', async ({ app }) => {
    await app.pressButton('Play recording');

    await expect(app.getByRole('slider')).toHaveAttribute(
      'aria-valuetext',
      /^0:0[45]/,
    );
  });

  test('seeks into the second part', async ({ app }) => {
    const slider = app.getByRole('slider');
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width * 0.8, y: height / 2 } });

    await expect(slider).toHaveAttribute('aria-valuetext', /^0:0[45]/);
  });
});
