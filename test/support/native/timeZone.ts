import { runInThisContext } from 'node:vm';

// Jest gives each test a copy of `process.env`, which the clock does not watch.
const env = runInThisContext('process.env');

/** Moves the clock for the tests of the enclosing `describe`. */
export function inTimeZone(zone: string) {
  const home = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    env.TZ = zone;
  });
  afterAll(() => {
    env.TZ = home;
  });
}
