import { frameSeconds, readM4a } from '../../../functions/src/debriefs/m4a';

export { silentM4a } from '../../../dev/server/silence';

/** The stretches of a file joined from `silentM4a(seconds, mark)` parts, to a tenth of a second. */
export async function stretchesOf(file) {
  const { format, frames } = await readM4a(file);
  const stretches = [];
  for (const frame of frames) {
    const mark = frame[1] / 2;
    if (stretches.at(-1)?.mark !== mark) {
      stretches.push({ mark, length: 0 });
    }
    stretches.at(-1).length += frameSeconds(format);
  }
  return stretches.map(({ mark, length }) => ({
    mark,
    seconds: Number(length.toFixed(1)),
  }));
}
