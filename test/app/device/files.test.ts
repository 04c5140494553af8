import '../../support/native/mockLibraries';
import { files } from '../../../services/device/files';
import { requests } from '../../support/native/blobUtil';
import { nativeTurn, phone, PLATFORMS } from '../../support/native/phone';

const BYTES = Uint8Array.of(0, 127, 128, 255, 10);
const LINK = {
  url: 'https://audio.example/part-0?signature=abc',
  headers: { 'Content-Type': 'audio/mp4', 'x-goog-if-generation-match': '0' },
};

function upload(file = 'a.m4a') {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const status = files.upload(file, LINK, {
    signal: controller.signal,
    onProgress,
  });
  return { status, onProgress, abort: () => controller.abort() };
}

const sentRequest = () => nativeTurn().then(() => requests[0]);

describe.each(PLATFORMS)('audio files on %s', os => {
  beforeEach(() => {
    phone.reset(os);
    phone.save('a.m4a', BYTES);
    requests.length = 0;
  });

  it('measures a file and reads its bytes', async () => {
    expect(await files.size('a.m4a')).toBe(5);
    expect(await files.read('a.m4a')).toEqual(BYTES);
  });

  it('removes a file, also twice, and then measures 0', async () => {
    await files.remove('a.m4a');
    await files.remove('a.m4a');
    expect(phone.disk.size).toBe(0);
    expect(await files.size('a.m4a')).toBe(0);
  });

  it('puts the file with exactly the signed headers, and reports progress', async () => {
    const { status, onProgress } = upload();
    const request = await sentRequest();
    request.progress(3);
    request.respond(200);

    expect(await status).toBe(200);
    expect(request).toMatchObject({
      method: 'PUT',
      url: LINK.url,
      body: BYTES,
    });
    expect(request.headers).toEqual(LINK.headers);
    expect(onProgress.mock.calls).toEqual([[3]]);
  });

  it('still uploads after the documents folder moves', async () => {
    expect(await files.size('a.m4a')).toBe(5);
    phone.updateApp();
    upload();
    expect((await sentRequest()).body).toEqual(BYTES);
  });

  it('gives the status of a refusal', async () => {
    const { status } = upload();
    (await sentRequest()).respond(412);
    expect(await status).toBe(412);
  });

  it('rejects with no network', async () => {
    const { status } = upload();
    (await sentRequest()).fail('offline');
    await expect(status).rejects.toThrow('offline');
  });

  it('never sends a missing file as an empty body', async () => {
    await expect(upload('gone.m4a').status).rejects.toThrow('no file');
    expect(requests).toEqual([]);
  });

  it('cancels a stalled upload on abort', async () => {
    const { status, abort } = upload();
    const request = await sentRequest();
    abort();
    await expect(status).rejects.toThrow('canceled');
    expect(request.isCancelled).toBe(true);
  });

  it('sends nothing when aborted before the request leaves', async () => {
    const { status, abort } = upload();
    abort();
    await expect(status).rejects.toThrow('cancelled');
    expect(requests).toEqual([]);
  });
});
