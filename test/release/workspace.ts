import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const read = (...parts: string[]) =>
  readFileSync(path.resolve(ROOT, ...parts), 'utf8');

export const readJson = (...parts: string[]) => JSON.parse(read(...parts));

/** Gives what the command printed. Throws, with its complaints, if it fails. */
export const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, { cwd: ROOT, encoding: 'utf8', stdio: 'pipe' });

export function emptyFolder(name: string) {
  const folder = path.join(ROOT, '.local/release', name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}
