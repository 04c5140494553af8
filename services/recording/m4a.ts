const HEADER = 8;
const WIDE_HEADER = 16;

const uint64 = (view: DataView, at: number) =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** The contents of the first whole MP4 box with this name. */
function box(parent: DataView, name: string): DataView | null {
  let at = 0;
  while (at + WIDE_HEADER <= parent.byteLength) {
    const isWide = parent.getUint32(at) === 1;
    const header = isWide ? WIDE_HEADER : HEADER;
    const size = isWide ? uint64(parent, at + HEADER) : parent.getUint32(at);
    if (size < header || at + size > parent.byteLength) {
      return null;
    }
    const start = parent.byteOffset + at;
    const letters = new Uint8Array(parent.buffer, start + 4, 4);
    if (String.fromCharCode(...letters) === name) {
      return new DataView(parent.buffer, start + header, size - header);
    }
    at += size;
  }
  return null;
}

/**
 * The length of an m4a, or 0 for one that was never finished: a recorder
 * writes the index last, and without it the sound cannot be read.
 */
export function finishedLengthMs(file: Uint8Array): number {
  const whole = new DataView(file.buffer, file.byteOffset, file.byteLength);
  const index = box(whole, 'moov');
  const header = index && box(index, 'mvhd');
  if (!header || header.byteLength < 32) {
    return 0;
  }
  const isWide = header.getUint8(0) === 1;
  const unitsPerSecond = header.getUint32(isWide ? 20 : 12);
  const units = isWide ? uint64(header, 24) : header.getUint32(16);
  return unitsPerSecond && Math.round((units / unitsPerSecond) * 1000);
}
