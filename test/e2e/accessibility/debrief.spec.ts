import { MAX_LENGTH } from '../../../domain/limits';
import { expectAccessibleScreen } from '../../support/browser/audit';
import { setControls } from '../../support/browser/backend';
import { test } from '../../support/browser/fixtures';

const repeatToMaxLength = word =>
  `${word} `.repeat(20).slice(0, MAX_LENGTH.name);

const MAX_LENGTH_DETAILS = {
  company: repeatToMaxLength('Wolverhampton'),
  roleTitle: repeatToMaxLength('Management'),
  interviewerName: repeatToMaxLength('Montgomery'),
  interviewerEmail: `${'m'.repeat(60)}@example.com`,
};

test.beforeEach(({ app, user }) => app.signIn(user));

test('failed debrief @serial', async ({ app, user }) => {
  await setControls({ script: 'Um, so.' });
  await user.addDebrief();
  await app.pressButton(/^Mothlight/);
  await expectAccessibleScreen(app, 'analysis-failed', 'Your credit is back');
});

test('debrief deleted on another device', async ({ app, user }) => {
  const debriefId = await user.addDebrief();
  await app.pressButton(/^Mothlight/);
  await user.callFunction('deleteDebrief', { debriefId });
  await expectAccessibleScreen(app, 'debrief-deleted', 'was deleted');
});

test.describe('ready debrief', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.addDebrief({ interviewerName: null });
    await app.pressButton(/^Mothlight/);
  });

  test('feedback', async ({ app }) => {
    await expectAccessibleScreen(app, 'debrief', 'Key moments');
  });

  test('highlighted quote', async ({ app }) => {
    await app.pressButton(/^Show in the transcript.*rambled/);
    await expectAccessibleScreen(app, 'debrief-quote', 'Back to the feedback');
  });

  test('email with the name placeholder', async ({ app }) => {
    await app.pressButton('Follow-up email');
    await expectAccessibleScreen(app, 'email', 'Replace [Interviewer]');
  });

  test('delete confirmation', async ({ app }) => {
    await app.pressButton('Delete debrief');
    await expectAccessibleScreen(
      app,
      'debrief-delete',
      'No credit is returned',
    );
  });
});

test.describe('details at their maximum length', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.addDebrief(MAX_LENGTH_DETAILS);
    await app.pressButton(/^Wolverhampton/);
  });

  test('header', async ({ app }) => {
    await expectAccessibleScreen(app, 'debrief-long', 'Summary');
  });

  test('edit form', async ({ app }) => {
    await app.pressButton('Edit details');
    await expectAccessibleScreen(app, 'debrief-edit', 'Save');
  });

  test('email after Send', async ({ app }) => {
    await app.pressButton('Follow-up email');
    await app.pressButton('Send');
    await expectAccessibleScreen(app, 'email-sent', 'Did you send it?');
  });

  test('Home row', async ({ app }) => {
    await app.pressButton('Back');
    await expectAccessibleScreen(app, 'home-long', 'Recent debriefs');
  });
});
