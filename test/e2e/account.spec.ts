import { listAudioFiles, listMail } from '../support/browser/backend';
import { expect, test } from '../support/browser/fixtures';
import { listLocalFiles, listStorageKeys } from '../support/browser/storage';

test.beforeEach(({ app, user }) => app.signIn(user));

test('Export my data mails a JSON attachment', async ({ app, user }) => {
  const debriefId = await user.addDebrief();
  await app.openTab('Account');
  await app.pressButton('Export my data');
  await expect(app.getText(`on its way to ${user.email}`)).toBeVisible();

  const [{ attachments }] = await listMail(user.email);
  const response = await fetch(attachments[0].url);
  expect(await response.json()).toMatchObject({
    debriefs: [{ id: debriefId }],
  });
});

test('Delete account names the unused credits', async ({ app }) => {
  await app.openTab('Account');
  await app.pressButton('Delete account');

  await expect(app.getText('your 3 unused credits')).toBeVisible();
});

test('Delete account removes local data and stored audio', async ({
  app,
  page,
  user,
}) => {
  await user.addDebrief();
  await app.recordTake(1);
  await app.getByRole('heading', 'Review Audio').waitFor();
  await app.pressButton('Close');
  await app.pressButton('Keep for later');
  await app.openTab('Account');
  await app.pressButton('Delete account');
  await app.pressDialogButton('Delete account');

  await expect(app.getButton('Email me a code')).toBeVisible();
  await expect.poll(() => listStorageKeys(page)).toEqual([]);
  expect(await listLocalFiles(page)).toEqual([]);
  await expect.poll(() => listAudioFiles(user.uid)).toEqual([]);
});

test('signs out when another device deletes the account', async ({
  app,
  user,
}) => {
  await user.callFunction('deleteAccount');

  await expect(app.getButton('Email me a code')).toBeVisible();
});
