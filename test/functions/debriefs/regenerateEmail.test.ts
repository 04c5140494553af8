import { newAccount } from '../../support/server/accounts';
import { readyDebrief, uploadedDebrief } from '../../support/server/debriefs';
import { outcomeOf, outcomesAtOnce } from '../../support/server/outcomes';
import { testServer, TRANSCRIPT } from '../../support/server/testServer';
import { around, failingAt } from '../../support/server/variants';

const server = testServer();
let account, debrief;

const regenerate = (on?) => debrief.call('regenerateEmail', on);
const email = () => debrief.get('followUpEmails');

beforeEach(async () => {
  account = await newAccount(server, { credits: 1 });
  debrief = await readyDebrief(account);
});

test('gives three different drafts for no credit, and no fourth', async () => {
  for (const regenerations of [1, 2, 3]) {
    const before = await email();
    await regenerate();
    const after = await email();
    expect(after).toMatchObject({ regenerations, body: after.drafted.body });
    expect(after.body).not.toBe(before.body);
    expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
  }
  expect(await outcomeOf(regenerate())).toBe('regeneration_limit');
  expect(await account.credits()).toBe(0);
});

test('a failed one changes nothing and does not count', async () => {
  const before = await email();
  const call = regenerate(failingAt(server, 'email'));
  expect(await outcomeOf(call)).toBe('model_failed');
  expect(await email()).toEqual(before);
});

test('taps at the same moment never pass three', async () => {
  await regenerate();
  const waiting = [];
  const inStep = around(server, 'email', async proceed => {
    await new Promise(resolve => {
      if (waiting.push(resolve) >= 3) {
        waiting.forEach(release => release());
      }
    });
    return proceed();
  });

  const outcomes = await outcomesAtOnce(3, () => regenerate(inStep));
  expect(outcomes).toEqual(['ok', 'ok', 'regeneration_limit']);
  expect((await email()).regenerations).toBe(3);
}, 60_000);

test('the writer gets the talking points, and none of the user’s candid text', async () => {
  const candid = 'They lowballed me';
  await server.db.debriefs.doc(debrief.id).update({ notes: candid });
  await server.db.followUpEmails
    .doc(debrief.id)
    .update({ body: `Hi Sam,\n\n${candid}\n\nBest,` });
  const write = jest.fn(proceed => proceed());
  await regenerate(around(server, 'email', write));

  const [, request] = write.mock.calls[0];
  expect(request.material.talkingPoints).toEqual((await email()).talkingPoints);
  expect(JSON.stringify(request)).not.toContain(candid);
  expect(JSON.stringify(request)).not.toContain(TRANSCRIPT.slice(0, 30));
});

test('a debrief that is not ready has nothing to redraft', async () => {
  const early = await uploadedDebrief(account);
  expect(await outcomeOf(early.call('regenerateEmail'))).toBe('not_ready');
});
