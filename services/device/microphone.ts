import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { Microphone } from '../platform';

const permission = () =>
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const microphone: Microphone = {
  isAllowed: async () => (await check(permission())) === RESULTS.GRANTED,
  request: async () => (await request(permission())) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
