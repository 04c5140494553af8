import { randomUUID } from 'node:crypto';
import { diskAudioStore } from '../../dev/functions/diskAudioStore';
import { urlOf } from '../../dev/stack/layout';
import { testStack } from '../support/server/testStack';

const audio = diskAudioStore(testStack);
const soon = () => Date.now() + 60_000;
const freshPath = () => `audio/${randomUUID()}/0.m4a`;
const put = async ({ url, headers }, body) =>
  (await fetch(url, { method: 'PUT', headers, body })).status;

describe('a link of the disk audio store', () => {
  test('writes once, at exactly its size', async () => {
    const file = freshPath();
    const link = await audio.uploadLink(file, 4, soon());
    const statuses = [];
    for (const body of ['', 'abc', 'abcde', 'abcd', 'wxyz']) {
      statuses.push(await put(link, body));
    }
    expect(statuses).toEqual([400, 400, 400, 200, 412]);
    expect(String(await audio.read(file))).toBe('abcd');
  });

  test('is void once expired, altered or sent without its headers', async () => {
    const file = freshPath();
    const expired = await audio.uploadLink(file, 1, Date.now() - 1000);
    const link = await audio.uploadLink(file, 1, soon());
    const at = url => put({ ...link, url }, 'a');

    expect(await at(expired.url)).toBe(400);
    expect(await at(link.url.replace('0.m4a', '1.m4a'))).toBe(403);
    expect(await at(link.url.slice(0, -4))).toBe(403);
    expect(await at(await audio.playbackLink(file, soon()))).toBe(403);
    expect(await put({ ...link, headers: {} }, 'a')).toBe(403);
    expect(await audio.read(file)).toBeNull();
  });

  test('plays a range of a file that exists', async () => {
    const file = freshPath();
    const url = await audio.playbackLink(file, soon());
    expect((await fetch(url)).status).toBe(404);

    await audio.write(file, Buffer.from('abcdef'));
    const response = await fetch(url, { headers: { Range: 'bytes=2-3' } });
    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Type')).toBe('audio/mp4');
    expect(await response.text()).toBe('cd');
  });
});

test.each([
  ['http://localhost:5300', 200, 'http://localhost:5300'],
  ['http://localhost.example.com', 403, null],
  ['null', 403, null],
])('the inbox answers a page on %s with %i', async (Origin, ...expected) => {
  const { status, headers } = await fetch(
    `${urlOf(testStack.ports.standIns)}/overview`,
    { method: 'POST', headers: { Origin } },
  );
  expect([status, headers.get('Access-Control-Allow-Origin')]).toEqual(
    expected,
  );
});
