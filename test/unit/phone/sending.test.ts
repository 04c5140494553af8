import { Refusal } from '../../../domain/refusals';
import { USER } from '../../support/phone/fakeServer';
import { newWorld, pass } from '../../support/phone/world';

let world, backend, callables, upload;

const statusOf = id => world.entry(id)?.status;
const refuse = reason => () => Promise.reject(new Refusal(reason));
const standStill = (_file, _link, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));

beforeEach(async () => {
  world = newWorld();
  ({ backend } = world);
  ({ callables } = backend);
  ({ upload } = world.phone.device.files);
  await world.launch();
});

it('sends a queued recording by itself, across a restart', async () => {
  await world.setOnline(false);
  const id = await world.recordAndAnalyse();
  await world.launch();
  await world.setOnline(false);
  expect([statusOf(id), world.phone.files.size]).toEqual(['queued', 1]);

  await world.setOnline(true);
  expect(world.entries()).toMatchObject([{ id, status: 'ready' }]);
  expect([world.account.hasUnsent(), world.phone.files.size]).toEqual([
    false,
    0,
  ]);
});

it('drains although the system never says that it is online', async () => {
  await world.setOnline(false);
  const id = await world.recordAndAnalyse();
  await pass(600);
  backend.isReachable = true;
  await pass(30);
  expect(statusOf(id)).toBe('ready');
});

it('tries at once on coming to the foreground', async () => {
  backend.isReachable = false;
  const id = await world.recordAndAnalyse();
  backend.isReachable = true;
  world.phone.setForeground(true);
  await pass(0);
  expect(statusOf(id)).toBe('ready');
});

it('lets a second recording past one that hangs, and then recovers the first', async () => {
  upload.mockImplementationOnce(standStill);
  const ids = [await world.recordAndAnalyse(), await world.recordAndAnalyse()];
  expect(ids.map(statusOf)).toEqual(['uploading', 'ready']);
  await pass(25);
  expect(ids.map(statusOf)).toEqual(['ready', 'ready']);
});

it('leaves a slow upload alone while it moves', async () => {
  upload.mockImplementationOnce((file, link, options) => {
    setInterval(options.onProgress, 10_000);
    return standStill(file, link, options);
  });
  await world.recordAndAnalyse();
  await pass(300);
  expect(upload).toHaveBeenCalledTimes(1);
});

it('renews an expired link, and takes "already there" as done', async () => {
  upload.mockResolvedValueOnce(400).mockResolvedValueOnce(412);
  const id = await world.recordAndAnalyse();
  expect(callables.startAnalysis).not.toHaveBeenCalled();
  await pass(2);
  expect(callables.prepareUpload).toHaveBeenCalledTimes(2);
  expect(statusOf(id)).toBe('ready');
});

it('keeps the audio until the copy shows that the server has it', async () => {
  callables.startAnalysis.mockImplementation(({ debriefId }) =>
    backend.write('debriefs', debriefId, {
      run: 1,
      status: 'failed',
      errorCode: 'timed_out',
    }),
  );
  const id = await world.recordAndAnalyse();
  await pass(600);
  expect([statusOf(id), world.phone.files.size]).toEqual(['failed', 1]);
  expect(callables.startAnalysis).toHaveBeenCalledTimes(1);
});

it('keeps a recording that is refused for good, and stops sending it', async () => {
  callables.prepareUpload.mockImplementation(refuse('take_too_large'));
  const id = await world.recordAndAnalyse();
  await pass(600);
  expect(world.entry(id)).toMatchObject({
    status: 'failed',
    trouble: 'take_too_large',
  });
  expect(callables.prepareUpload).toHaveBeenCalledTimes(1);
  expect(world.phone.files.size).toBe(1);
});

describe('with three queued and one credit', () => {
  let ids;
  beforeEach(async () => {
    backend.write('profiles', USER.uid, { credits: 1 });
    await world.setOnline(false);
    ids = [
      await world.recordAndAnalyse(),
      await world.recordAndAnalyse(),
      await world.recordAndAnalyse(),
    ];
  });

  it('sends the oldest, and the others as credits come', async () => {
    await world.setOnline(true);
    expect(ids.map(statusOf)).toEqual([
      'ready',
      'waitingForCredit',
      'waitingForCredit',
    ]);
    backend.write('profiles', USER.uid, { credits: 1 });
    await pass(0.1);
    expect(ids.map(statusOf)).toEqual(['ready', 'ready', 'waitingForCredit']);
  });

  it('sends the next when the oldest cannot go', async () => {
    upload.mockImplementation(async (_, { url }) =>
      url === ids[0] ? 500 : 200,
    );
    await world.setOnline(true);
    expect(ids.map(statusOf)).toEqual([
      'waitingForCredit',
      'ready',
      'waitingForCredit',
    ]);
  });
});

it('stops and forgets a recording that is deleted while it uploads', async () => {
  upload.mockImplementationOnce(standStill);
  const id = await world.recordAndAnalyse();
  await world.account.debriefs.remove(world.entry(id));
  await pass(120);
  await world.launch();
  expect(callables.startAnalysis).not.toHaveBeenCalled();
  expect(backend.read('deletions', id)).toBeDefined();
  expect([world.entries(), world.phone.files.size]).toEqual([[], 0]);
});

it('deletes a failed debrief only once its new recording is sent, and keeps its notes', async () => {
  backend.write('debriefs', 'old', {
    status: 'failed',
    company: 'Nestlé',
    notes: 'Ask about hours',
  });
  await world.setOnline(false);
  const id = await world.recordAndAnalyse(
    await world.account.debriefs.recordAgain(world.entry('old')),
  );
  expect(statusOf('old')).toBe('failed');
  await world.setOnline(true);
  await pass();
  expect(world.entries()).toMatchObject([{ id, status: 'ready' }]);
  expect(backend.read('debriefs', id)).toMatchObject({
    company: 'Nestlé',
    notes: 'Ask about hours',
  });
});

it('sends a deletion even if storage fails to remove the job that it cancels', async () => {
  backend.callables.prepareUpload.mockRejectedValue(new Refusal('empty_audio'));
  const debriefId = await world.recordAndAnalyse();
  jest
    .spyOn(world.phone.storeNamed('outbox-ana'), 'delete')
    .mockImplementationOnce(() => {
      throw new Error('SQLITE_IOERR');
    });

  await world.account.debriefs.remove(world.entry(debriefId));
  await pass();
  expect(backend.callables.deleteDebrief).toHaveBeenCalledWith({ debriefId });
});

it('discards a rejected job when another device deletes its debrief', async () => {
  backend.callables.prepareUpload.mockRejectedValue(new Refusal('empty_audio'));
  const debriefId = await world.recordAndAnalyse();

  backend.callables.deleteDebrief({ debriefId });
  await pass();
  expect(world.account.outbox.get()).toEqual([]);
});

it('offers Retry for a local take whose debrief is reset to uploading', async () => {
  backend.callables.startAnalysis.mockImplementationOnce(({ debriefId }) =>
    backend.write('debriefs', debriefId, { status: 'failed', run: 1 }),
  );
  const debriefId = await world.recordAndAnalyse();

  backend.write('debriefs', debriefId, { status: 'uploading', run: 2 });
  await pass();
  expect(world.entry(debriefId)).toMatchObject({
    status: 'failed',
    debrief: { status: 'uploading' },
  });
});
