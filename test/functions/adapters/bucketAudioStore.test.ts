import { generateKeyPairSync, hash, verify } from 'node:crypto';
import { CRC32C, Storage } from '@google-cloud/storage';
import { OFFLINE_ENV } from '../../../dev/stack/connect';
import { LINK_LIFETIME_MS } from '../../../domain/limits';
import { bucketAudioStore } from '../../../functions/src/adapters/bucketAudioStore';
import { loopbackServer } from '../../support/server/loopback';

Object.assign(process.env, OFFLINE_ENV);

const cloud = loopbackServer();
const { privateKey, publicKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});
const credentials = {
  client_email: 'signer@example.com',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};
const PATH = 'audio/uid/id/parts/0.m4a';
const AUDIO = Uint8Array.of(0, 255, 13, 10, 128);

const store = () =>
  bucketAudioStore(
    new Storage({ apiEndpoint: cloud.origin, credentials }).bucket('takes'),
  );

function checksumOf(bytes) {
  const crc = new CRC32C();
  crc.update(Buffer.from(bytes));
  return crc.toString();
}

/** Checks a request as the bucket checks a version 4 signature. */
function isSigned(method, link, sent = {}) {
  const { pathname, searchParams: query, hostname } = new URL(link);
  const signature = Buffer.from(query.get('X-Goog-Signature'), 'hex');
  query.delete('X-Goog-Signature');
  query.sort();
  const headers = new Headers({ ...sent, host: hostname });
  const names = query.get('X-Goog-SignedHeaders');
  const lines = names.split(';').map(name => `${name}:${headers.get(name)}`);
  const request = [method, pathname, query, ...lines, '', names];
  const signed = [
    'GOOG4-RSA-SHA256',
    query.get('X-Goog-Date'),
    query.get('X-Goog-Credential').replace(/^[^/]*\//, ''),
    hash('sha256', [...request, 'UNSIGNED-PAYLOAD'].join('\n')),
  ];
  return verify('sha256', Buffer.from(signed.join('\n')), publicKey, signature);
}

const minutesOf = link =>
  Math.round(new URL(link).searchParams.get('X-Goog-Expires') / 60);

test('an upload link is signed for one write of one size', async () => {
  const expires = Date.now() + LINK_LIFETIME_MS;
  const { url, headers } = await store().uploadLink(PATH, 1234, expires);

  expect(headers).toEqual({
    'Content-Type': 'audio/mp4',
    'x-goog-content-length-range': '1234,1234',
    'x-goog-if-generation-match': '0',
  });
  expect(url).toContain(`/takes/${PATH}?`);
  expect(minutesOf(url)).toBe(15);
  expect(isSigned('PUT', url, headers)).toBe(true);
  for (const name of Object.keys(headers)) {
    expect(isSigned('PUT', url, { ...headers, [name]: '1' })).toBe(false);
  }
});

test('a playback link only reads', async () => {
  const url = await store().playbackLink(PATH, Date.now() + LINK_LIFETIME_MS);
  expect(minutesOf(url)).toBe(15);
  expect([isSigned('GET', url), isSigned('PUT', url)]).toEqual([true, false]);
});

test('writes a recording in one request', async () => {
  cloud.answer = () => ({ body: { crc32c: checksumOf(AUDIO) } });
  await store().write(PATH, AUDIO);

  expect(cloud.requests).toHaveLength(1);
  const [{ url, body }] = cloud.requests;
  expect(url.searchParams.get('name')).toBe(PATH);
  expect(String(body)).toContain('Content-Type: audio/mp4');
  expect(body.includes(AUDIO)).toBe(true);
});

test('reads a file, and tells a missing one from a refusal', async () => {
  expect(await store().read(PATH)).toBeNull();

  cloud.answer = () => ({
    headers: { 'x-goog-hash': `crc32c=${checksumOf(AUDIO)}` },
    body: Buffer.from(AUDIO),
  });
  expect([...(await store().read(PATH))]).toEqual([...AUDIO]);

  cloud.answer = () => ({ status: 403 });
  await expect(store().read(PATH)).rejects.toMatchObject({ code: 403 });
});

test('removes every page of a folder, also files that have just gone', async () => {
  cloud.answer = ({ method, url }) => {
    if (method === 'DELETE') {
      return { status: url.pathname.endsWith('first') ? 404 : 204 };
    }
    return url.searchParams.has('pageToken')
      ? { body: { items: [{ name: 'audio/uid/second' }] } }
      : { body: { items: [{ name: 'audio/uid/first' }], nextPageToken: '2' } };
  };
  await store().removeFolder('audio/uid');

  expect(cloud.requests[0].url.searchParams.get('prefix')).toBe('audio/uid/');
  const deleted = cloud.requests
    .filter(({ method }) => method === 'DELETE')
    .map(({ url }) => decodeURIComponent(url.pathname.split('/o/')[1]));
  expect(deleted.sort()).toEqual(['audio/uid/first', 'audio/uid/second']);
});
