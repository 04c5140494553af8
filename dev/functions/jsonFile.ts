import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// Each function runs in a process of its own, so the stand-ins share their state through files.

export const readJson = <T>(file: string) =>
  JSON.parse(readFileSync(file, 'utf8')) as T;

/** Renames into place, so that another process never reads half of it. */
export function writeJson(file: string, value: unknown) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.tmp`, JSON.stringify(value, null, 2));
  renameSync(`${file}.tmp`, file);
}
