import type { AudioSource, Player } from '../../../services/platform';
import { oneAtATime } from '../../../services/timing';
import { openFile } from './files';
import { requireNetwork } from './network';

const audio = new Audio();
const inTurn = oneAtATime();

async function urlOf(source: AudioSource) {
  if ('file' in source) {
    return URL.createObjectURL(await openFile(source.file));
  }
  requireNetwork();
  return source.url;
}

export const player: Player = {
  play: (source, { fromMs, onProgress, onEnd }) =>
    inTurn(async () => {
      URL.revokeObjectURL(audio.src);
      audio.src = await urlOf(source);
      audio.currentTime = fromMs / 1000;
      audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
      audio.onended = onEnd;
      await audio.play();
    }),

  stop: () => inTurn(async () => audio.pause()),
};
