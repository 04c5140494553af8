import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { size } from '../../../styles/tokens';

const VIEWPORTS = [
  { width: 430, height: 932 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ['light', 'dark'];
const ANIMATION_DURATION_MS = 300;
const TOUCH_TARGET_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=slider]';

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('#panel')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

const listUndersizedTargets = app =>
  app.root
    .locator(TOUCH_TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            element =>
              element.offsetWidth < minSize || element.offsetHeight < minSize,
          )
          .map(element => element.outerHTML),
      size.target,
    );

/**
 * Waits for `expectedText`, then checks axe rules and touch target sizes in each
 * viewport and color scheme. Saves `.local/screens/<width>-<scheme>/<screenName>.png`.
 */
export async function expectAccessibleScreen(app, screenName, expectedText) {
  const { page } = app;
  await expect(app.getText(expectedText).first()).toBeVisible();

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      const variant = `${viewport.width}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `.local/screens/${variant}/${screenName}.png`,
      });
      expect.soft(await listAxeViolations(page), variant).toEqual([]);
      expect.soft(await listUndersizedTargets(app), variant).toEqual([]);
    }
  }
}
