import { recurringThemes } from '../../functions/src/patterns/recurringThemes';
import { newAccount } from '../support/server/accounts';
import { readyDebrief } from '../support/server/debriefs';
import { testServer } from '../support/server/testServer';
import { around, failingAt, interruptedAt } from '../support/server/variants';

test('a theme counts once per debrief, is listed from two, and is never "other"', () => {
  const debriefs = [
    ['rapport', 'rapport', 'closing', 'other'],
    ['closing', 'listening', 'other'],
    ['closing', 'listening'],
  ];
  expect(
    recurringThemes(debriefs.map(themes => themes.map(theme => ({ theme })))),
  ).toEqual([
    { theme: 'closing', count: 3 },
    { theme: 'listening', count: 2 },
  ]);
});

describe('with two ready debriefs, the report', () => {
  const server = testServer();
  let account, first;

  const report = () => account.get('patternReports');
  const refresh = (on?) => account.call('refreshPatterns', null, on);
  const slowRefresh = meanwhile =>
    refresh(interruptedAt(server, 'pattern_summary', meanwhile));

  beforeEach(async () => {
    account = await newAccount(server, { credits: 5 });
    first = await readyDebrief(account);
    await readyDebrief(account);
  });

  test('comes with the third, and goes with its deletion', async () => {
    await refresh();
    expect(await report()).toBeUndefined();

    const third = await readyDebrief(account);
    const [{ theme }] = (await third.get('analyses')).strengths;
    expect(await report()).toMatchObject({
      basedOnCount: 3,
      strengthThemes: expect.arrayContaining([{ theme, count: 3 }]),
      narrative: expect.stringMatching(/\w/),
    });

    await third.call('deleteDebrief');
    expect(await report()).toBeUndefined();
  });

  test('has its counts even when the model gives no summary', async () => {
    await readyDebrief(account, failingAt(server, 'pattern_summary'));
    expect(await report()).toMatchObject({ basedOnCount: 3, narrative: '' });
    await refresh();
    expect((await report()).narrative).not.toBe('');
  });

  test('asks no model when no theme recurs', async () => {
    for (const { id } of await account.all('analyses')) {
      await server.db.analyses.doc(id).update({ weakSpots: [], strengths: [] });
    }
    const summarise = jest.fn();
    await readyDebrief(account, around(server, 'pattern_summary', summarise));

    expect(summarise).not.toHaveBeenCalled();
    expect(await report()).toMatchObject({
      weakThemes: [],
      strengthThemes: [],
    });
  });

  test('is not overwritten by a slow, older refresh', async () => {
    await readyDebrief(account);
    await slowRefresh(() => readyDebrief(account));
    expect((await report()).basedOnCount).toBe(4);
  });

  test('is not brought back by a slow, older refresh', async () => {
    await readyDebrief(account);
    await slowRefresh(() => first.call('deleteDebrief'));
    expect(await report()).toBeUndefined();
  });
});
