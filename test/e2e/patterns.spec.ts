import { palettes } from '../../styles/palette';
import { setControls } from '../support/browser/backend';
import { expect, test } from '../support/browser/fixtures';
import { TRANSCRIPT } from '../support/samples';

const TRANSCRIPT_WITHOUT_THEMES =
  'It was a short chat in their office by the river, where we went over the team, the plans for spring and the tools that they use.';

/** Counts the pixels equal to `hexColor` (`#RRGGBB`) in a screenshot of `locator`. */
async function countPixels(locator, hexColor) {
  const pngBytes = [...(await locator.screenshot())];
  const rgba = parseInt(`${hexColor.slice(1)}FF`, 16);
  return locator.page().evaluate(
    async ([bytes, expectedRgba]) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const { width, height } = image;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, width, height);
      const pixels = new DataView(data.buffer);

      let pixelCount = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        if (pixels.getUint32(offset) === expectedRgba) {
          pixelCount++;
        }
      }
      return pixelCount;
    },
    [pngBytes, rgba],
  );
}

test.beforeEach(async ({ app, user }) => {
  await user.addDebrief();
  await setControls({ script: TRANSCRIPT_WITHOUT_THEMES });
  await user.addDebrief();
  await setControls({ script: TRANSCRIPT });
  await app.signIn(user);
  await app.openTab('Patterns');
});

test('check 11: patterns lock @serial', async ({ app, user }) => {
  await expect(
    app.getText('Complete 1 more debrief to unlock patterns.'),
  ).toBeVisible();

  await user.addDebrief();
  await expect(
    app.getByRole('img', 'Conciseness: 2 of 3 debriefs'),
  ).toBeVisible();
});

test('the chart fills two thirds of a bar for 2 of 3 debriefs @serial', async ({
  app,
  user,
}) => {
  await user.addDebrief();
  const chart = app.getSection('Recurring weak spots').getByTestId('chart');

  await expect
    .poll(async () => {
      const barPixels = await countPixels(chart, palettes.light.warning);
      const trackPixels = await countPixels(chart, palettes.light.warningTint);
      return barPixels / (barPixels + trackPixels);
    })
    .toBeCloseTo(2 / 3, 1);
});

test('locks again when the third debrief is deleted @serial', async ({
  app,
  user,
}) => {
  const debriefId = await user.addDebrief();
  await app.getSection('Recurring weak spots').waitFor();
  await user.callFunction('deleteDebrief', { debriefId });

  await expect(app.getText('Complete 1 more debrief')).toBeVisible();
});
