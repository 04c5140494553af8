import path from 'node:path';
import { HOST, portsFrom } from '../standInApi';

export const TEST_BASE_PORT = 5400;

// The bundled Functions run from another folder, and are told the root.
export const ROOT =
  process.env.AFTERWORD_ROOT ?? path.resolve(__dirname, '../..');

export const basePortOr = (fallback: number) =>
  Number(process.env.AFTERWORD_PORT || fallback);

export const urlOf = (port: number) => `http://${HOST}:${port}`;

/** Where the stack on `basePort` keeps everything, so that a port is enough to find it. */
export function layoutOf(basePort: number) {
  /** Emptied at each start. */
  const home = path.join(ROOT, '.local/stacks', String(basePort));
  /** A link to the data folder, in a stack that keeps its data. */
  const data = path.join(home, 'data');
  return {
    ports: portsFrom(basePort),
    home,
    log: path.join(home, 'emulators.log'),
    controls: path.join(home, 'controls.json'),
    // Not under .local: the emulator watches nothing below a folder whose name starts with a dot.
    bundle: path.join(ROOT, 'dev/functions/lib', String(basePort)),
    data,
    emulatorData: path.join(data, 'emulators'),
    /** A debrief's `audioPath` is relative to this. */
    audio: path.join(data, 'bucket'),
    mail: path.join(data, 'mail'),
    sales: path.join(data, 'sales'),
  };
}

export type Layout = ReturnType<typeof layoutOf>;
