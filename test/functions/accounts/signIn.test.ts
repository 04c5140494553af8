import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { SIGN_IN_CODE } from '../../../domain/limits';
import { signInCodeRef } from '../../../functions/src/accounts/signInCodes';
import { handle } from '../../../functions/src/handle';
import { codeRequests, DAY_MS } from '../../../functions/src/quotas';
import { sweep } from '../../../functions/src/sweep';
import { freshAddress } from '../../support/server/accounts';
import { outcomeOf, outcomesAtOnce } from '../../support/server/outcomes';
import { testServer } from '../../support/server/testServer';
import { later, withMailDown } from '../../support/server/variants';

const { lifetimeMs, resendAfterMs, perAddressPerDay, perCallerPerHour } =
  SIGN_IN_CODE;
const server = testServer();
let email;

beforeEach(() => {
  email = freshAddress();
});

async function requestCode(on = server, address = email, ip = randomUUID()) {
  await handle(on, { ip }, 'requestSignInCode', { email: address });
  return /\b\d{6}\b/.exec(server.mailer.sent.at(-1).text)[0];
}

async function signIn(code, on = server, address = email) {
  const input = { email: address, code };
  const { token } = await handle(on, { ip: '' }, 'verifySignInCode', input);
  return decodeJwt(token).uid;
}

const otherThan = code => (code === '000000' ? '000001' : '000000');

describe('a code', () => {
  test('signs its address in as a verified user, once', async () => {
    const code = await requestCode();
    expect(server.mailer.sent.at(-1).to).toBe(email);

    const user = await server.auth.getUser(await signIn(code));
    expect(user).toMatchObject({ email, emailVerified: true });
    expect(await outcomeOf(signIn(code))).toBe('code_expired');
  });

  test('reaches one account however the address and the code are typed', async () => {
    const uid = await signIn(await requestCode());
    const then = later(server, resendAfterMs);
    const code = await requestCode(then, ` ${email.toUpperCase()} `);
    expect(await signIn(`${code.slice(0, 3)} ${code.slice(3)}`, then)).toBe(
      uid,
    );
  });

  test('is stored with neither itself nor its address in the clear', async () => {
    const code = await requestCode();
    const stored = await signInCodeRef(server, email).get();
    expect(stored.exists).toBe(true);
    expect(JSON.stringify([stored.id, stored.data()])).not.toMatch(
      new RegExp(`\\b${code}\\b|@`),
    );
  });

  test('is no good for another address', async () => {
    const code = await requestCode();
    const other = freshAddress();
    expect(await outcomeOf(signIn(code, server, other))).toBe('code_expired');
    await expect(server.auth.getUserByEmail(other)).rejects.toThrow(/no user/);
  });

  test('lasts ten minutes', async () => {
    const code = await requestCode();
    const after = ms => outcomeOf(signIn(code, later(server, ms)));
    expect(await after(lifetimeMs)).toBe('code_expired');
    expect(await after(lifetimeMs - 30_000)).toBe('ok');
  });

  test('is replaced by the next one', async () => {
    const first = await requestCode();
    const then = later(server, resendAfterMs);
    const second = await requestCode(then);
    expect(await outcomeOf(signIn(first, then))).toBe('code_wrong');
    expect(await outcomeOf(signIn(second, then))).toBe('ok');
  });

  test.each([
    [4, 'code_wrong', 'ok'],
    [5, 'code_locked', 'code_locked'],
  ])('after %i wrong tries (%s) gives %s', async (tries, last, right) => {
    const code = await requestCode();
    let outcome;
    for (let tried = 0; tried < tries; tried++) {
      outcome = await outcomeOf(signIn(otherThan(code)));
    }
    expect([outcome, await outcomeOf(signIn(code))]).toEqual([last, right]);
  });

  test('counts every wrong try made at the same moment', async () => {
    const code = await requestCode();
    await outcomesAtOnce(3, () => signIn(otherThan(code)));
    const stored = await signInCodeRef(server, email).get();
    expect(stored.data().wrongTries).toBe(3);
  });

  test('works for only one of two tries at the same moment', async () => {
    const code = await requestCode();
    const outcomes = await outcomesAtOnce(2, () => signIn(code));
    expect(outcomes).toEqual(['code_expired', 'ok']);
  });
});

describe('asking for codes', () => {
  const after = ms => outcomeOf(requestCode(later(server, ms)));

  test('an address waits 30 s between two', async () => {
    await requestCode();
    expect(await after(0)).toBe('code_too_soon');
    expect(await after(resendAfterMs)).toBe('ok');
    expect(server.mailer.sent.filter(({ to }) => to === email)).toHaveLength(2);
  });

  test('an address gets ten a day, used or not', async () => {
    await signIn(await requestCode());
    for (let sent = 1; sent < perAddressPerDay; sent++) {
      expect(await after(sent * resendAfterMs)).toBe('ok');
    }
    expect(await after(DAY_MS / 2)).toBe('code_daily_limit');
    expect(await after(DAY_MS)).toBe('ok');
  });

  test('a caller gets 200 an hour over all addresses', async () => {
    const from = (ip, on = server) =>
      outcomeOf(requestCode(on, freshAddress(), ip));
    await from('busy');
    await codeRequests(server, 'busy').ref.update({
      count: perCallerPerHour - 1,
    });

    expect(await from('busy')).toBe('ok');
    expect(await from('busy')).toBe('code_caller_limit');
    expect(await from('quiet')).toBe('ok');
    expect(await from('busy', later(server, DAY_MS / 24))).toBe('ok');
  });

  test('a mail that fails can be asked for again at once', async () => {
    expect(await outcomeOf(requestCode(withMailDown(server)))).toBe(
      'mail_failed',
    );
    expect(await after(0)).toBe('ok');
  });

  test('a mail that fails leaves the earlier code working', async () => {
    const code = await requestCode();
    await outcomeOf(requestCode(withMailDown(later(server, resendAfterMs))));
    expect(await outcomeOf(signIn(code))).toBe('ok');
  });

  test('a mail that fails gives no free guesses', async () => {
    const guess = () => outcomeOf(signIn('000000'));
    await outcomeOf(requestCode(withMailDown(server, guess)));
    expect(await after(0)).toBe('code_too_soon');
  });

  test.each([
    '',
    'sam',
    'a@example.com, b@example.com',
    'a@b.co\r\nBcc: c@d.co',
  ])('refuses the address %j', async typed => {
    expect(await outcomeOf(requestCode(server, typed))).toBe('invalid_input');
  });

  test('the sweep forgets requests when no limit needs them', async () => {
    await requestCode();
    await sweep(later(server, DAY_MS / 2));
    expect((await signInCodeRef(server, email).get()).exists).toBe(true);

    await sweep(later(server, 3 * DAY_MS));
    expect((await server.db.signInCodes.get()).size).toBe(0);
    expect((await server.db.counters.get()).size).toBe(0);
  });
});
