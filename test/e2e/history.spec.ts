import { listAudioFiles } from '../support/browser/backend';
import { expect, test } from '../support/browser/fixtures';
import { listStorageKeys } from '../support/browser/storage';

test('check 12: deletion', async ({ app, page, user }) => {
  const debriefId = await user.addDebrief();
  expect(listAudioFiles(debriefId)).toHaveLength(1);
  await app.signIn(user);
  await app.openSyncedHistory();
  await app.swipeRowLeft(app.historyRows);
  await app.pressButton('Delete Mothlight Studio, Product Designer');
  await app.pressDialogButton('Delete');

  await expect(app.getText('No debriefs yet')).toBeVisible();
  await expect
    .poll(async () => {
      const keys = await listStorageKeys(page);
      return keys.filter(key => key.includes(debriefId));
    })
    .toEqual([`copy-${user.uid}/deletions/${debriefId}`]);
  await expect.poll(() => listAudioFiles(debriefId)).toEqual([]);
  expect(await user.listDocuments('analyses')).toEqual([]);
  expect(await user.listDocuments('profiles')).toMatchObject([{ credits: 2 }]);
});

test.describe('search', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.addDebrief({
      company: 'Nestlé',
      roleTitle: 'C++ Developer (Embedded)',
    });
    await user.addDebrief({ company: 'Acme', stage: 'final' });
    await app.signIn(user);
    await app.openSyncedHistory();
  });

  test('ignores case, accents and word order', async ({ app }) => {
    await app.getField('Search debriefs').fill(' c++ NESTLE ( ');

    await expect.poll(() => app.listHistoryCompanies()).toEqual(['Nestlé']);
  });

  test('highlights a partial word in the body', async ({ app, page }) => {
    await app.getField('Search debriefs').fill('portfol');

    await expect(page.getByTestId('match')).toHaveText(['portfol', 'portfol']);
  });

  test('combines with the stage filter', async ({ app }) => {
    await app.getField('Search debriefs').fill('portfolio');
    await app.getByRole('radio', 'Final').click();

    await expect.poll(() => app.listHistoryCompanies()).toEqual(['Acme']);
  });

  test('"Show all debriefs" clears the query and the stage', async ({
    app,
  }) => {
    await app.getField('Search debriefs').fill('nestle');
    await app.getByRole('radio', 'Final').click();
    await app.pressButton('Show all debriefs');

    await expect
      .poll(() => app.listHistoryCompanies())
      .toEqual(['Acme', 'Nestlé']);
  });
});

test('keeps the query, stage and scroll offset after a visit to Detail', async ({
  app,
  page,
  user,
}) => {
  const scrollOffset = 1500;
  await user.addSampleDebriefs(120);
  await app.signIn(user);
  await app.openSyncedHistory();
  await app.getField('Search debriefs').fill('the');
  await app.getByRole('radio', 'Onsite').click();
  const list = page.getByTestId('history');
  await list.hover();
  await page.mouse.wheel(0, scrollOffset);
  await expect(list).toHaveJSProperty('scrollTop', scrollOffset);

  // Playwright may scroll to the row that it clicks, so read the offset after the hover.
  const row = app.historyRows.first();
  await row.hover();
  const expectedOffset = await list.evaluate(element => element.scrollTop);
  await page.mouse.down();
  await page.mouse.up();
  await app.pressButton('Back');

  await expect(app.getField('Search debriefs')).toHaveValue('the');
  await expect(app.getByRole('radio', 'Onsite')).toBeChecked();
  expect(expectedOffset).toBeGreaterThan(0);
  await expect(list).toHaveJSProperty('scrollTop', expectedOffset);
});

// The sign of an `Etc/GMT` zone is inverted: these are UTC−8 and UTC+13.
for (const timezoneId of ['Etc/GMT+8', 'Etc/GMT-13']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('shows the stored interview date', async ({ app, user }) => {
      await user.addDebrief({ interviewDate: '2026-03-01' });
      await app.signIn(user);
      await app.openSyncedHistory();

      await expect(app.getByRole('heading', 'March 2026')).toBeVisible();
      await expect(app.historyRows).toContainText(' 1 Mar 2026');
    });

    test('defaults to the local date', async ({ app, page, user }) => {
      await app.signIn(user);
      await app.pressButton('Start New Debrief');

      // The Swedish locale formats dates as YYYY-MM-DD.
      const expectedDate = new Date().toLocaleDateString('sv', {
        timeZone: timezoneId,
      });
      await expect(page.getByLabel('Interview date')).toHaveValue(expectedDate);
    });
  });
}
