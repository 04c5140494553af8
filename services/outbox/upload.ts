import type { UploadLink } from '../../domain/callables';
import { Refusal } from '../../domain/refusals';
import type { AudioFiles } from '../platform';
import type { Take, Takes } from '../recording/takes';
import type { Call } from '../server/server';

/** A slow upload may take as long as it likes, but not one that stands still. */
const STALL_MS = 20_000;
const ALREADY_THERE = 412;

const arrived = (status: number) =>
  (status >= 200 && status < 300) || status === ALREADY_THERE;

async function sendParts(
  parts: { file: string; link: UploadLink }[],
  files: AudioFiles,
  signal: AbortSignal,
) {
  const uploads = new AbortController();
  const giveUp = () => uploads.abort();
  let stall = setTimeout(giveUp, STALL_MS);
  const onProgress = () => {
    clearTimeout(stall);
    stall = setTimeout(giveUp, STALL_MS);
  };
  signal.addEventListener('abort', giveUp);

  const results = await Promise.all(
    parts.map(({ file, link }) =>
      files
        .upload(file, link, { signal: uploads.signal, onProgress })
        .then(arrived, () => false),
    ),
  );
  clearTimeout(stall);
  if (results.includes(false)) {
    // The next try asks for new links, which also mends an expired one.
    throw new Refusal('unreachable');
  }
}

export async function uploadTake(
  take: Take,
  { call, files, takes }: { call: Call; files: AudioFiles; takes: Takes },
  signal: AbortSignal,
): Promise<void> {
  const measured = await Promise.all(
    take.parts.map(async ({ file }) => ({
      file,
      size: await takes.getPartSize(file),
    })),
  );
  const present = measured.filter(part => part.size > 0);
  const { uploads } = await call('prepareUpload', {
    debriefId: take.id,
    details: take.details,
    partSizes: present.map(part => part.size),
  });
  const parts = present.flatMap(({ file }, index) => {
    const link = uploads[index];
    return link ? { file, link } : [];
  });
  if (!signal.aborted) {
    await sendParts(parts, files, signal);
  }
}
