import { setControls } from '../support/browser/backend';
import { expect, test } from '../support/browser/fixtures';

const EDITED_SUBJECT = 'R&D + 100% "thanks"';
const EDITED_BODY = 'Hi Sam,\n\nC++ & café?cc=x 🙂';

async function openEmailSheet(app, user, details?) {
  await user.addDebrief(details);
  await app.signIn(user);
  await app.pressButton(/^Mothlight/);
  await app.pressButton('Follow-up email');
}

async function editEmail(app) {
  await app.getField('Subject').fill(EDITED_SUBJECT);
  await app.getField('Message').fill(EDITED_BODY);
}

/** The preview's `openMail` renders the URL as a link in the dev panel. */
const getMailtoUrl = async page =>
  new URL(await page.locator('a[href^="mailto:"]').getAttribute('href'));

const readClipboard = page =>
  page.evaluate(() => navigator.clipboard.readText());

test('check 10: named greeting', async ({ app, user }) => {
  await app.signIn(user);
  await app.recordTake(11, { 'Interviewer name (optional)': 'Sam Ortiz' });
  await app.pressButton('Analyse');
  await app.pressButton('Follow-up email');

  await expect(app.getField('Message')).toHaveValue(/^Hi Sam,\n/);
});

test('Send passes the recipient and the edited text to the mail app', async ({
  app,
  page,
  user,
}) => {
  await openEmailSheet(app, user, { interviewerEmail: 'sam@example.com' });
  await editEmail(app);
  await app.pressButton('Send');

  const { pathname, searchParams } = await getMailtoUrl(page);
  expect(pathname).toBe('sam@example.com');
  expect(Object.fromEntries(searchParams)).toEqual({
    subject: EDITED_SUBJECT,
    body: EDITED_BODY.replaceAll('\n', '\r\n'),
  });
});

test.describe('without an interviewer name', () => {
  test.beforeEach(({ app, user }) =>
    openEmailSheet(app, user, { interviewerName: null }),
  );

  test('Send is disabled, with the reason', async ({ app }) => {
    await expect(app.getButton('Send')).toBeDisabled();
    await expect(
      app.getText('Replace [Interviewer] with their name'),
    ).toBeVisible();
  });

  test('adding the name on Detail updates the greeting', async ({ app }) => {
    await app.pressButton('Close');
    await app.pressButton('Edit details');
    await app.getField('Interviewer name (optional)').fill('Ortiz, Sam');
    await app.pressButton('Save');
    await app.pressButton('Follow-up email');

    await expect(app.getField('Message')).toHaveValue(/^Hi Sam,\n/);
    await expect(app.getButton('Send')).toBeEnabled();
  });
});

test.describe('with an interviewer name and no recipient', () => {
  test.beforeEach(({ app, user }) => openEmailSheet(app, user));

  test('asks once for the signature', async ({ app }) => {
    const nameField = app.getField('Your name, for the signature');
    await nameField.fill(' Ana  Silva ');
    await app.pressButton('Add');

    await expect(app.getField('Message')).toHaveValue(/,\nAna Silva$/);
    await expect(nameField).toBeHidden();
  });

  test('saves edits automatically', async ({ app, user }) => {
    await editEmail(app);

    await expect
      .poll(() => user.listDocuments('followUpEmails'))
      .toMatchObject([{ subject: EDITED_SUBJECT, body: EDITED_BODY }]);
  });

  test('Copy copies the edited message', async ({ app, page }) => {
    await editEmail(app);
    await app.pressButton('Copy');

    await expect.poll(() => readClipboard(page)).toBe(EDITED_BODY);
  });

  test('Send leaves To empty', async ({ app, page }) => {
    await app.pressButton('Send');

    expect((await getMailtoUrl(page)).pathname).toBe('');
  });

  test('Send copies the message if no mail app opens', async ({
    app,
    page,
  }) => {
    await page.getByLabel('No mail app').dispatchEvent('click');
    await app.pressButton('Send');

    await expect(app.getText('the text is copied')).toBeVisible();
    await expect(app.getField('Message')).toHaveValue(
      await readClipboard(page),
    );
  });

  test('"Yes, sent" marks the email sent', async ({ app, user }) => {
    await app.pressButton('Send');
    await app.pressButton('Yes, sent');

    await expect
      .poll(() => user.listDocuments('followUpEmails'))
      .toMatchObject([{ status: 'sent' }]);
  });

  test('"Not yet" leaves the email a draft', async ({ app }) => {
    await app.pressButton('Send');
    await app.pressButton('Not yet');
    await app.pressButton('Close');
    await app.pressButton('Back');

    await expect(app.getText('Thank-you not sent')).toBeVisible();
  });

  test('Regenerate gives three different drafts, then is disabled', async ({
    app,
  }) => {
    const messageField = app.getField('Message');
    for (const remainingCount of [3, 2, 1]) {
      const previousBody = await messageField.inputValue();
      await app.pressButton(`Regenerate (${remainingCount} left)`);
      await expect(messageField).not.toHaveValue(previousBody);
    }

    await expect(app.getButton('Regenerate (0 left)')).toBeDisabled();
  });

  test('a failed Regenerate is not counted @serial', async ({ app, user }) => {
    await setControls({ modelFails: true });
    await app.pressButton('Regenerate (3 left)');

    await expect(app.getText('We couldn’t write that just now')).toBeVisible();
    expect(await user.listDocuments('followUpEmails')).toMatchObject([
      { regenerations: 0 },
    ]);
  });

  test('Regenerate keeps edits on "Keep mine"', async ({ app }) => {
    await editEmail(app);
    await app.pressButton('Regenerate (3 left)');
    await app.pressButton('Keep mine');

    await expect(app.getButton('Regenerate (3 left)')).toBeEnabled();
    await expect(app.getField('Message')).toHaveValue(EDITED_BODY);
  });

  test('Regenerate replaces edits on "Replace"', async ({ app }) => {
    await editEmail(app);
    await app.pressButton('Regenerate (3 left)');
    await app.pressButton('Replace');

    await expect(app.getField('Message')).toHaveValue(/checkout redesign/);
  });
});
