import { generateKeyPairSync } from 'node:crypto';
import { importSPKI, jwtVerify, UnsecuredJWT } from 'jose';
import { appStore } from '../../../functions/src/adapters/appStore';
import { loopbackServer } from '../../support/server/loopback';

const production = loopbackServer();
const sandbox = loopbackServer();
const bundleId = 'com.afterword.debrief';
const { privateKey, publicKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'pem' },
});

const lookUp = (id = '2000001') =>
  appStore({
    bundleId,
    issuerId: 'issuer',
    keyId: 'KEY123',
    privateKey,
    origins: [production.origin, sandbox.origin],
  }).lookUp({ store: 'apple', id, productId: 'what the phone says' });

const knowing = (change?) => () => ({
  body: {
    signedTransactionInfo: new UnsecuredJWT({
      transactionId: '2000001',
      bundleId,
      productId: 'pack10',
      quantity: 2,
      appAccountToken: 'ABCDEF01-0000-4000-8000-000000000000',
      ...change,
    }).encode(),
  },
});

test('asks production with a signed token, and reports its answer', async () => {
  production.answer = knowing();
  expect(await lookUp()).toEqual({
    id: '2000001',
    productId: 'pack10',
    quantity: 2,
    profileId: 'abcdef01-0000-4000-8000-000000000000',
    status: 'paid',
  });
  expect(sandbox.requests).toEqual([]);

  const [{ url, headers }] = production.requests;
  expect(url.pathname).toBe('/inApps/v1/transactions/2000001');
  const { payload, protectedHeader } = await jwtVerify(
    headers.authorization.replace('Bearer ', ''),
    await importSPKI(publicKey, 'ES256'),
    { issuer: 'issuer', audience: 'appstoreconnect-v1' },
  );
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY123', typ: 'JWT' });
  expect(payload.bid).toBe(bundleId);
  expect(payload.exp - payload.iat).toBeLessThanOrEqual(3600);
});

test.each([404, 401])('tries the sandbox after a %i', async status => {
  production.answer = () => ({ status });
  sandbox.answer = knowing();
  expect(await lookUp()).toMatchObject({ status: 'paid' });
});

test('a revoked transaction is refunded', async () => {
  production.answer = knowing({ revocationDate: Date.now() });
  expect(await lookUp()).toMatchObject({ status: 'refunded' });
});

test('an unknown transaction, or another app’s, is no sale', async () => {
  expect(await lookUp()).toBeNull();
  production.answer = knowing({ bundleId: 'com.example.other' });
  expect(await lookUp()).toBeNull();
});

test('an id that is not a number is never sent', async () => {
  expect(await lookUp('../history/1')).toBeNull();
  expect(production.requests).toEqual([]);
});

test.each([401, 429, 500])('a %i is no verdict', async status => {
  production.answer = () => ({ status });
  await expect(lookUp()).rejects.toThrow(`answered ${status}`);
});
