import '../../support/native/mockLibraries';
import { files } from '../../../services/device/files';
import { player } from '../../../services/device/player';
import { recorder } from '../../../services/device/recorder';
import { audio, FINISHED } from '../../support/native/nitroSound';
import { nativeTurn, phone, PLATFORMS } from '../../support/native/phone';

const SAVED = { file: 'saved.m4a' };
const LINK = { url: 'https://audio.example/take.m4a' };

const from = fromMs => ({ fromMs, onProgress: jest.fn(), onEnd: jest.fn() });
const record = (file, onTick = jest.fn()) => recorder.start(file, onTick);

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => {
    phone.reset(os);
    phone.save(SAVED.file, FINISHED);
    audio.reset();
  });
  afterEach(() => Promise.all([recorder.stop(), player.stop()]));

  describe('the recorder', () => {
    it('asks for mono AAC at 64 kbps, and a preset that agrees', async () => {
      await record('a.m4a');
      expect(audio.recording.format).toEqual({
        OutputFormatAndroid: 2,
        AudioEncoderAndroid: 3,
        AVFormatIDKeyIOS: 'aac',
        AudioChannels: 1,
        AudioSamplingRate: 44_100,
        AudioEncodingBitRate: 64_000,
        AudioQuality: 'low',
      });
    });

    it('reports time and level ten times a second, until it stops', async () => {
      const onTick = jest.fn();
      await record('a.m4a', onTick);
      const { tick, tickSeconds } = audio.recording;
      tick(100, -23);
      await recorder.stop();
      tick(200, -20);

      expect(tickSeconds).toBe(0.1);
      expect(onTick.mock.calls).toEqual([[{ elapsedMs: 100, levelDb: -23 }]]);
    });

    it('finishes every part when calls overlap', async () => {
      await Promise.all([
        record('a.m4a'),
        recorder.stop(),
        recorder.stop(),
        record('b.m4a'),
        recorder.stop(),
      ]);
      expect(await files.read('a.m4a')).toEqual(FINISHED);
      expect(await files.read('b.m4a')).toEqual(FINISHED);
      expect(audio.recording).toBeNull();
    });

    it('is disturbed by neither a second start nor the player', async () => {
      await record('a.m4a');
      await expect(record('b.m4a')).rejects.toThrow('in progress');
      await expect(player.play(SAVED, from(0))).rejects.toThrow('in progress');
      await player.stop();
      expect(audio.recording.path).toBe(`${phone.documents}/a.m4a`);
    });

    it.each(['startFails', 'stopFails'])(
      'rejects, then works again: %s',
      async fault => {
        audio[fault] = true;
        await expect(record('a.m4a').then(recorder.stop)).rejects.toThrow(
          'failed',
        );

        audio[fault] = false;
        await record('b.m4a').then(recorder.stop);
        expect(await files.read('b.m4a')).toEqual(FINISHED);
      },
    );

    it('silences the player first', async () => {
      await player.play(SAVED, from(0));
      await record('a.m4a');
      expect(audio.playing()).toEqual([]);
    });

    it('does not wait for a link that is still loading', async () => {
      const loading = player.play(LINK, from(0));
      await nativeTurn();
      await record('a.m4a');

      audio.downloads[0]();
      await loading;
      expect(audio.playing()).toEqual([]);
      expect(audio.recording).not.toBeNull();
    });
  });

  describe('the player', () => {
    it('reports progress only from the chosen position, and the end', async () => {
      const options = from(5000);
      await player.play(SAVED, options);
      const [sound] = audio.players;
      sound.advance(100);
      sound.reachEnd();

      expect(options.onProgress.mock.calls).toEqual([[5100]]);
      expect(options.onEnd).toHaveBeenCalledTimes(1);
    });

    it('waits for the recorder to finish the file', async () => {
      await record('a.m4a');
      await Promise.all([
        recorder.stop(),
        player.play({ file: 'a.m4a' }, from(0)),
      ]);
      expect(audio.playing()).toEqual([`${phone.documents}/a.m4a`]);
    });

    it('replaces what is playing, which then reports nothing', async () => {
      const replaced = from(0);
      await player.play(SAVED, replaced);
      const [first] = audio.players;
      await player.play(SAVED, from(2000));
      first.advance(100);
      first.reachEnd();

      expect([...audio.players]).toMatchObject([{ positionMs: 2000 }]);
      expect(replaced.onProgress).not.toHaveBeenCalled();
      expect(replaced.onEnd).not.toHaveBeenCalled();
    });

    it('lets no slow link play over what replaced it', async () => {
      const loading = player.play(LINK, from(3000));
      await nativeTurn();
      await player.play(SAVED, from(0));

      audio.downloads[0]();
      await loading;
      expect(audio.playing()).toEqual([`${phone.documents}/saved.m4a`]);
    });

    it('plays a link, and stops', async () => {
      const loading = player.play(LINK, from(0));
      await nativeTurn();
      audio.downloads[0]();
      await loading;
      expect(audio.playing()).toEqual([LINK.url]);

      await player.stop();
      expect(audio.playing()).toEqual([]);
    });

    it('rejects a missing file', async () => {
      await expect(player.play({ file: 'gone.m4a' }, from(0))).rejects.toThrow(
        'does not exist',
      );
    });
  });
});
