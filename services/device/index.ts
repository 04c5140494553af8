// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, Vibration } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../platform';
import { onConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { onForeground } from './foreground';
import { openKeyValueStore } from './keyValueStore';
import { microphone } from './microphone';
import { player } from './player';
import { recorder } from './recorder';

export const device: Device = {
  recorder,
  player,
  files,
  microphone,
  onConnectivity,
  onForeground,
  DatePicker,
  openStore: openKeyValueStore,
  keepAwake: held => (held ? activateKeepAwake() : deactivateKeepAwake()),
  vibrate: () => Vibration.vibrate(),
  copyText: async text => Clipboard.setString(text),
  // `canOpenURL` gives false negatives, so the link is simply tried.
  openMail: link => Linking.openURL(link),
  hideSplash: () => BootSplash.hide({ fade: true }),
};
