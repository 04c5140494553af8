// Lets each attached Android device reach `npm run dev` at its own loopback
// address, which is also the one in the upload and playback links.
import { execFileSync } from 'node:child_process';
import { DEV_BASE_PORT, portsFrom } from './standInApi';

const adb = (...args: string[]) =>
  execFileSync('adb', args, { encoding: 'utf8' });

const { standIns, auth, firestore, functions } = portsFrom(DEV_BASE_PORT);

for (const serial of adb('devices').match(/^\S+(?=\tdevice)/gm) ?? []) {
  for (const port of [standIns, auth, firestore, functions]) {
    adb('-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`);
  }
  console.log(`${serial} now reaches the emulators.`);
}
