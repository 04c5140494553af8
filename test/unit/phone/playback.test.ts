import { createPlayback } from '../../../services/recording/playback';
import { fakeDevice } from '../../support/phone/fakeDevice';

function threeParts() {
  const { player } = fakeDevice().device;
  const segments = ['a', 'b', 'c'].map(file => ({
    durationMs: 10_000,
    locate: async () => ({ file }),
  }));
  const playing = () => Object.assign({}, ...player.play.mock.lastCall);
  return { player, playing, playback: createPlayback(segments, player) };
}

it('plays the parts in turn, then rests at the start', async () => {
  const { playback, player, playing } = threeParts();
  await playback.toggle();
  await playing().onEnd();
  playing().onProgress(2500);
  expect(playback.get()).toEqual({ phase: 'playing', positionMs: 12_500 });
  await playing().onEnd();
  await playing().onEnd();
  expect(player.play.mock.calls.map(([{ file }]) => file)).toEqual([
    'a',
    'b',
    'c',
  ]);
  expect(playback.get()).toEqual({ phase: 'paused', positionMs: 0 });
});

it('seeks into another part, and ignores the last word of the one it left', async () => {
  const { playback, playing } = threeParts();
  await playback.toggle();
  const first = playing();
  await playback.seek(24_000);
  first.onProgress(900);
  expect(playing()).toMatchObject({ file: 'c', fromMs: 4000 });
  expect(playback.get().positionMs).toBe(24_000);
});

it('goes on from where it was paused', async () => {
  const { playback, playing, player } = threeParts();
  await playback.seek(13_000);
  expect(player.play).not.toHaveBeenCalled();
  await playback.toggle();
  playing().onProgress(5000);
  await playback.toggle();
  await playback.toggle();
  expect(playing()).toMatchObject({ file: 'b', fromMs: 5000 });
});

it('reports a source that cannot be played', async () => {
  const { playback, player } = threeParts();
  player.play.mockRejectedValue(new Error('no network'));
  await playback.toggle();
  expect(playback.get().phase).toBe('failed');
});
