import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
};

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `No ${EXECUTABLE_NAMES.join(' or ')} executable is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/**
 * Blocks every host except loopback. The fake microphone plays `wavPath` once
 * each time it is opened, or a beep if `wavPath` is omitted.
 */
export function getLaunchOptions(wavPath?) {
  const args = [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--disable-quic',
    '--font-render-hinting=none',
    '--use-fake-device-for-media-stream',
  ];
  if (wavPath) {
    args.push(`--use-file-for-fake-audio-capture=${wavPath}%noloop`);
  }
  return { executablePath: findChromium(), args };
}
