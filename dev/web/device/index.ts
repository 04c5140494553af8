import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { onForeground } from '../../../services/device/foreground';
import type { Device } from '../../../services/platform';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { openMail } from './mail';
import { microphone } from './microphone';
import { onConnectivity } from './network';
import { player } from './player';
import { recorder } from './recorder';

let wakeLock: Promise<WakeLockSentinel | null> | null = null;

export const device: Device = {
  recorder,
  player,
  files,
  microphone,
  DatePicker,
  onConnectivity,
  onForeground,
  openMail,
  openStore: createAsyncStorage,
  keepAwake(held) {
    void wakeLock?.then(lock => lock?.release());
    wakeLock = held ? navigator.wakeLock.request().catch(() => null) : null;
  },
  vibrate: () => navigator.vibrate?.(200),
  copyText: text => navigator.clipboard.writeText(text),
  // A page has no splash screen.
  hideSplash() {},
};
