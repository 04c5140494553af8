import { expect, test } from '../support/browser/fixtures';

test.beforeEach(async ({ app, user }) => {
  await user.addDebrief();
  await app.signIn(user);
  await app.pressButton(/^Mothlight/);
  await app.getSection('Summary').waitFor();
  await app.getButton('Follow-up email').waitFor();
});

test('a quote scrolls to its position in the transcript and back', async ({
  app,
  page,
}) => {
  const quoteButton = app.getButton(/^Show in the transcript.*rambled/);
  await quoteButton.click();
  await expect(page.getByTestId('quoted')).toContainText('I rambled');
  await expect(page.getByTestId('quoted')).toBeInViewport({ ratio: 1 });

  await app.pressButton('Back to the feedback');
  await expect(quoteButton).toBeInViewport();
});

test('saves all six detail fields', async ({ app, page, user }) => {
  await app.pressButton('Edit details');
  await app.getField('Company').fill('  Nestlé ');
  await app.getField('Role title').fill('Lead');
  await app.getField('Interviewer name (optional)').fill('Priya Raman');
  await app
    .getField('Interviewer email (optional)')
    .fill('Priya <Priya@Example.com>');
  await page.getByLabel('Interview date').fill('2026-10-31');
  await app.getByRole('radio', 'Final').click();
  await app.pressButton('Save');

  await expect(app.getByRole('heading', 'Nestlé')).toBeVisible();
  await expect
    .poll(() => user.listDocuments('debriefs'))
    .toMatchObject([
      {
        company: 'Nestlé',
        roleTitle: 'Lead',
        interviewerName: 'Priya Raman',
        interviewerEmail: 'priya@example.com',
        interviewDate: '2026-10-31',
        stage: 'final',
      },
    ]);
});

test.describe('offline edits', () => {
  const notes = 'Ask about the café & hours';

  test.beforeEach(async ({ app, page }) => {
    await app.restartOffline();
    await app.pressButton(/^Mothlight/);
    await app.getByRole('checkbox', /portfolio/).click();
    await app.getField('Your notes').pressSequentially(notes);
    await app.pressButton('Edit details');
    await app.getField('Company').fill('Nestlé');
    await app.pressButton('Save');
    await app.getByRole('heading', 'Nestlé').waitFor();
    await page.reload();
  });

  test('are shown after a restart', async ({ app }) => {
    await app.pressButton(/^Nestlé/);

    await expect(app.getField('Your notes')).toHaveValue(notes);
    await expect(app.getByRole('checkbox', /portfolio/)).toBeChecked();
  });

  test('are sent after reconnecting', async ({ app, user }) => {
    await app.unblockFirebase();

    await expect
      .poll(() => user.listDocuments('debriefs'))
      .toMatchObject([{ company: 'Nestlé', notes, doneFollowUps: [0] }]);
  });
});

test('saves the first 5,000 characters of a longer note', async ({
  app,
  user,
}) => {
  await app.getField('Your notes').fill('x'.repeat(5012));

  await expect(
    app.getText('Only the first 5,000 characters are saved. Remove 12.'),
  ).toBeVisible();
  await expect
    .poll(() => user.listDocuments('debriefs'))
    .toMatchObject([{ notes: 'x'.repeat(5000) }]);
});

test('plays the recording from the server', async ({ app }) => {
  await app.pressButton('Play recording');

  await expect(app.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^0:0[1-9] \/ 0:30/,
  );
});

test('reports that playback needs a connection', async ({ app, context }) => {
  await context.setOffline(true);
  await app.pressButton('Play recording');

  await expect(app.getText('Playback needs a connection.')).toBeVisible();
});

test('links rounds at the same company, ignoring case and spaces', async ({
  app,
  user,
}) => {
  await user.addDebrief({
    company: ' mothlight STUDIO ',
    stage: 'onsite',
    interviewDate: '2026-11-20',
  });
  await app.pressButton(/^Onsite · 20 Nov 2026/);

  await expect(app.getByRole('heading', 'mothlight STUDIO')).toBeVisible();
});

test('Next round prefills the company and the role', async ({ app }) => {
  await app.pressButton('Next round');

  await expect(app.getField('Company')).toHaveValue('Mothlight Studio');
  await expect(app.getField('Role title')).toHaveValue('Product Designer');
});

test('Back asks before discarding unsaved details', async ({ app }) => {
  await app.pressButton('Edit details');
  await app.getField('Role title').fill('Lead');
  await app.pressButton('Back');
  await app.pressDialogButton('Cancel');

  await expect(app.getField('Role title')).toHaveValue('Lead');
});
