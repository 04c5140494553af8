import { LINK_LIFETIME_MS, TAKE } from '../../../domain/limits';
import { readM4a, writeM4a } from '../../../functions/src/debriefs/m4a';
import { newAccount } from '../../support/server/accounts';
import { silentM4a, stretchesOf } from '../../support/server/audio';
import {
  DETAILS,
  preparedDebrief,
  readyDebrief,
  uploadedDebrief,
  uploadRequest,
} from '../../support/server/debriefs';
import { CHARGED, expectBooks, outcomeOf } from '../../support/server/outcomes';
import { testServer } from '../../support/server/testServer';
import { failingAt, later } from '../../support/server/variants';

const server = testServer();
let account;

beforeEach(async () => {
  account = await newAccount(server);
});

const partsOf = (...lengths) => Promise.all(lengths.map(silentM4a));
const recordingOf = ({ audioPath }) =>
  stretchesOf(server.audio.files.get(audioPath));

/** What a recorder leaves when it dies before writing the index. */
async function withoutIndex() {
  const file = Buffer.from(await silentM4a(30));
  const boxAt = name => file.indexOf(name) - 4;
  return Buffer.concat([
    file.subarray(0, boxAt('moov')),
    file.subarray(boxAt('mdat')),
  ]);
}

describe('prepareUpload', () => {
  test('creates the debrief as uploading, for no credit', async () => {
    const debrief = await uploadedDebrief(account);
    expect(await debrief.get()).toMatchObject({
      ...DETAILS,
      userId: (await account.get('profiles')).id,
      status: 'uploading',
      run: 0,
      deadline: null,
    });
    await expectBooks(account, 3);
  });

  test('a repeat renews the links and changes nothing else', async () => {
    const [part] = await partsOf(12);
    const debrief = await preparedDebrief(account, [part]);
    const before = await debrief.get();
    const then = later(server, LINK_LIFETIME_MS + 60_000);
    const repeat = async on => {
      const details = { ...DETAILS, company: 'Other' };
      const request = { ...debrief.request, details };
      const { uploads } = await account.call('prepareUpload', request, on);
      return server.audio.put(uploads[0], part, then.now());
    };

    expect(await repeat(server)).toBe(400);
    expect(await repeat(then)).toBe(200);
    expect(await debrief.get()).toEqual(before);
  });

  test('refuses other sizes for the same debrief', async () => {
    const { request } = await uploadedDebrief(account);
    const call = account.call('prepareUpload', { ...request, partSizes: [5] });
    expect(await outcomeOf(call)).toBe('sizes_changed');
  });

  test('gives no links once the audio is joined', async () => {
    const { request } = await readyDebrief(account);
    expect(await account.call('prepareUpload', request)).toEqual({
      uploads: [],
    });
  });

  test.each([
    ['empty_audio', []],
    ['empty_audio', [0, 0]],
    ['too_many_parts', Array(TAKE.maxParts + 1).fill(1)],
    ['take_too_large', [TAKE.maxBytes, 1]],
    ['invalid_input', [TAKE.maxBytes + 1, -1]],
  ])('refuses with %s and stores nothing', async (reason, sizes) => {
    const call = account.call('prepareUpload', uploadRequest(sizes));
    expect(await outcomeOf(call)).toBe(reason);
    expect(await account.all('debriefs')).toEqual([]);
  });
});

describe('joining the parts', () => {
  test('keeps all twenty in order, as one file', async () => {
    const lengths = Array(TAKE.maxParts).fill(2);
    const debrief = await uploadedDebrief(account, await partsOf(...lengths));
    const ready = await debrief.analyse();

    expect(ready).toMatchObject({ durationSec: 40, skippedParts: 0 });
    expect(await recordingOf(ready)).toEqual(
      lengths.map((seconds, mark) => ({ mark, seconds })),
    );
    expect(debrief.files()).toEqual([ready.audioPath]);
  });

  test('cuts at two minutes', async () => {
    const debrief = await uploadedDebrief(account, await partsOf(100, 50, 5));
    const ready = await debrief.analyse();
    expect(ready.durationSec).toBe(120);
    expect(await recordingOf(ready)).toEqual([
      { mark: 0, seconds: 100 },
      { mark: 1, seconds: 20 },
    ]);
  });

  test('allows half a second under the minimum', async () => {
    const debrief = await uploadedDebrief(account, await partsOf(9.6));
    expect(await debrief.analyse()).toMatchObject({
      status: 'ready',
      durationSec: 10,
    });
  });

  test('leaves out parts that cannot be joined, and counts them', async () => {
    const [first, last, odd] = await partsOf(8, 7, 3);
    const { frames, format } = await readM4a(odd);
    const at16kHz = await writeM4a({
      frames,
      format: {
        ...format,
        sampleRate: 16_000,
        description: Uint8Array.of(0x14, 0x08),
      },
    });
    const parts = [at16kHz, first, await withoutIndex(), Buffer.of(), last];

    const debrief = await uploadedDebrief(account, parts);
    const ready = await debrief.analyse();
    expect(debrief.files()).toHaveLength(parts.length + 1);
    expect(ready).toMatchObject({ status: 'ready', skippedParts: 3 });
    expect(await recordingOf(ready)).toMatchObject([
      { seconds: 8 },
      { seconds: 7 },
    ]);
  });

  test.each([
    ['five seconds', 'too_short', () => silentM4a(5)],
    ['a file with no index', 'unreadable_audio', withoutIndex],
    [
      'a file cut off in its header',
      'unreadable_audio',
      async () => (await silentM4a(30)).slice(0, 300),
    ],
    [
      'a file whose index promises more than it holds',
      'too_short',
      async () => (await silentM4a(30)).slice(0, -4500),
    ],
    ['text', 'unreadable_audio', () => Buffer.from('<html>Sign in</html>')],
  ])('%s fails as %s, with no charge', async (_, errorCode, makePart) => {
    const debrief = await uploadedDebrief(account, [await makePart()]);
    expect(await debrief.analyse()).toMatchObject({
      status: 'failed',
      errorCode,
      creditCharged: false,
    });
    await expectBooks(account, 3, debrief, []);
  });

  test('a part that has not arrived releases the claim', async () => {
    const debrief = await preparedDebrief(account, await partsOf(12, 4));
    debrief.send(0);
    expect(await outcomeOf(debrief.analyse())).toBe('parts_missing');
    expect(await debrief.get()).toMatchObject({
      status: 'uploading',
      audioPath: null,
      deadline: null,
      run: 1,
    });

    debrief.send(1);
    expect(await debrief.analyse()).toMatchObject({ durationSec: 16, run: 2 });
    await expectBooks(account, 2, debrief, CHARGED);
  });

  test('a link that is still valid cannot change joined audio', async () => {
    const parts = await partsOf(12);
    const debrief = await uploadedDebrief(account, parts);
    await debrief.analyse(failingAt(server, 'transcription'));

    parts[0] = await silentM4a(12, 9);
    expect(debrief.send(0)).toBe(200);
    expect(await recordingOf(await debrief.analyse())).toMatchObject([
      { mark: 0 },
    ]);
  });
});

test('getAudioUrl links to the recording once there is one', async () => {
  const debrief = await uploadedDebrief(account);
  expect(await outcomeOf(debrief.call('getAudioUrl'))).toBe('not_ready');

  const { audioPath } = await debrief.analyse();
  const { url } = await debrief.call('getAudioUrl', {
    ...server,
    now: () => 0,
  });
  expect(url).toBe(`memory:${audioPath}?expires=${LINK_LIFETIME_MS}`);
});
