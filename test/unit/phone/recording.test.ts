import { silentM4a } from '../../../dev/server/silence';
import { createRecording } from '../../../services/recording/recording';
import { newWorld, pass } from '../../support/phone/world';
import { DETAILS } from '../../support/samples';

let world, phone, device, id, recording;

const lengths = () =>
  world.entry(id).take.parts.map(part => part.durationMs / 1000);

beforeEach(async () => {
  world = newWorld();
  ({ phone } = world);
  ({ device } = phone);
  await world.launch();
  id = await world.account.takes.create(DETAILS);
  recording = createRecording(id, world.account.takes, device);
  recording.attach();
});

async function talk(seconds, levelDb?) {
  await recording.resume();
  await phone.speak(seconds, levelDb);
}

it('counts recorded time across pauses, one file each', async () => {
  await talk(5);
  await recording.pause();
  await pass(60);
  await talk(7);
  await recording.stop();
  expect(recording.get()).toMatchObject({
    phase: 'stopped',
    elapsedMs: 12_000,
  });
  expect(lengths()).toEqual([5, 7]);
});

it('vibrates once with 15 s left and stops at 2:00', async () => {
  await talk(104.5);
  expect(device.vibrate).not.toHaveBeenCalled();
  await phone.speak(60);
  expect(device.vibrate).toHaveBeenCalledTimes(1);
  expect(recording.get()).toMatchObject({
    phase: 'stopped',
    elapsedMs: 120_000,
  });
  expect(lengths()).toEqual([120]);
});

it('treats the twentieth pause as Stop', async () => {
  for (let part = 0; part < 21; part++) {
    await talk(1);
    await recording.pause();
  }
  expect(recording.get().phase).toBe('stopped');
  expect(lengths()).toHaveLength(20);
});

it('pauses and keeps 40 s when a call stops the ticks', async () => {
  await talk(40);
  await pass(30);
  expect(recording.get()).toMatchObject({
    phase: 'paused',
    hitch: 'interrupted',
  });
  expect(lengths()).toEqual([40]);
});

it('pauses when a call leaves the ticks running over digital silence', async () => {
  await talk(10);
  await phone.speak(30, -160);
  expect(recording.get()).toMatchObject({
    phase: 'paused',
    hitch: 'interrupted',
  });
  expect(lengths()).toEqual([13]);
});

it('says when it hears nothing, and goes on recording', async () => {
  await talk(5, -70);
  expect(recording.get()).toMatchObject({
    phase: 'recording',
    isQuiet: true,
    level: 0,
  });
  await phone.speak(1, -25);
  expect(recording.get()).toMatchObject({ isQuiet: false, level: 0.5 });
});

it('holds the screen awake, and pauses with no timer when the phone locks', async () => {
  await talk(12);
  expect(device.keepAwake.mock.calls).toEqual([[true]]);
  phone.setForeground(false);
  await pass(0);
  expect(device.keepAwake).toHaveBeenLastCalledWith(false);
  expect(lengths()).toEqual([12]);

  phone.setForeground(true);
  await pass(10);
  expect(recording.get()).toMatchObject({ phase: 'paused', hitch: 'leftApp' });
});

it('pauses if the app is backgrounded while the recorder starts', async () => {
  device.recorder.start.mockImplementationOnce(async () =>
    phone.setForeground(false),
  );
  await recording.resume();
  await pass(0);
  expect(recording.get()).toMatchObject({ phase: 'paused', hitch: 'leftApp' });
});

it('does not pause when the permission prompt makes the app inactive', async () => {
  device.microphone.request = async () => {
    phone.setForeground(false);
    return true;
  };
  await talk(1);
  expect(recording.get().phase).toBe('recording');
});

it('does nothing twice on a double tap', async () => {
  await Promise.all([recording.resume(), recording.resume()]);
  await phone.speak(11);
  await Promise.all([recording.stop(), recording.stop()]);
  await Promise.all([recording.startOver(), recording.startOver()]);
  expect(device.recorder.start).toHaveBeenCalledTimes(2);
  expect(device.recorder.stop).toHaveBeenCalledTimes(1);
  expect(world.entry(id).take.earlierParts).toHaveLength(1);
});

it('records nothing while the microphone is denied, and recovers on return', async () => {
  phone.isMicrophoneAllowed = false;
  await recording.resume();
  expect(recording.get().hitch).toBe('denied');

  phone.isMicrophoneAllowed = true;
  phone.setForeground(true);
  await pass();
  expect(recording.get()).toMatchObject({ phase: 'paused', hitch: null });
  expect(device.recorder.start).not.toHaveBeenCalled();
});

it('says so when the recorder will not start, and can try again', async () => {
  device.recorder.start.mockRejectedValueOnce(new Error('busy'));
  await recording.resume();
  expect(recording.get()).toMatchObject({
    phase: 'paused',
    hitch: 'wontStart',
  });
  await talk(3);
  await recording.stop();
  expect(lengths()).toEqual([3]);
});

it('says so when the disk fills, and keeps the earlier parts', async () => {
  await talk(12);
  await recording.pause();
  await talk(5);
  phone.isDiskFull = true;
  await recording.pause();
  expect(recording.get()).toMatchObject({
    hitch: 'notSaved',
    elapsedMs: 12_000,
  });
  await recording.resume();
  expect(recording.get().hitch).toBe('wontStart');
});

describe('Re-record', () => {
  beforeEach(async () => {
    await talk(30);
    await recording.stop();
    await recording.startOver();
    await phone.speak(11);
  });

  it('drops the old take once the new one is stopped', async () => {
    expect(phone.files.size).toBe(2);
    await recording.stop();
    expect([lengths(), phone.files.size]).toEqual([[11], 1]);
  });

  it('goes back to the old take when the new one is discarded', async () => {
    await recording.restoreEarlier();
    expect([lengths(), phone.files.size]).toEqual([[30], 1]);
  });

  it('goes back to the old take after a crash', async () => {
    await world.launch();
    expect([lengths(), phone.files.size]).toEqual([[30], 1]);
  });
});

describe('after the app dies mid-take', () => {
  beforeEach(async () => {
    await talk(20);
    await recording.pause();
    await talk(8);
  });

  it('offers the details and every finished part', async () => {
    await world.launch();
    expect(world.entry(id)).toMatchObject({ ...DETAILS, status: 'draft' });
    expect([lengths(), phone.files.size]).toEqual([[20], 1]);
  });

  it('finds a part that was finished but not yet noted', async () => {
    phone.files.set(world.entry(id).take.openFile, await silentM4a(8));
    await world.launch();
    expect(lengths()).toEqual([20, expect.closeTo(8, 1)]);
  });
});
