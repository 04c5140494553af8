import '../../support/native/mockLibraries';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import { AppState, Linking } from 'react-native';
import { check, request } from 'react-native-permissions';
import { device } from '../../../services/device';
import { phone } from '../../support/native/phone';

describe.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('the microphone on %s', (os, permission) => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['blocked', false],
  ])('takes %s as %s, and prompts only on request', async (status, allowed) => {
    phone.reset(os);
    check.mockResolvedValue(status);
    request.mockClear().mockResolvedValue(status);

    expect(await device.microphone.isAllowed()).toBe(allowed);
    expect(check).toHaveBeenLastCalledWith(permission);
    expect(await device.microphone.request()).toBe(allowed);
    expect(request.mock.calls).toEqual([[permission]]);
  });
});

describe('connectivity', () => {
  it('probes no outside address', () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: false, isInternetReachable: false }, false],
  ])('takes %j as %s', (state, connected) => {
    const listener = jest.fn();
    device.onConnectivity(listener);
    NetInfo.addEventListener.mock.lastCall[0](state);
    expect(listener.mock.calls).toEqual([[connected]]);
  });
});

it('leaves the foreground as soon as the app is inactive', () => {
  const heard = [];
  const unsubscribe = device.onForeground(active => heard.push(active));
  const { lastCall, results } = AppState.addEventListener.mock;
  ['inactive', 'background', 'active'].forEach(state => lastCall[1](state));
  unsubscribe();

  expect(heard).toEqual([false, false, true]);
  expect(results.at(-1).value.remove).toHaveBeenCalled();
});

it('holds the screen awake, then releases it', () => {
  device.keepAwake(true);
  expect(KeepAwake.activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(KeepAwake.deactivateKeepAwake).not.toHaveBeenCalled();
  device.keepAwake(false);
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('tries a mail link whatever canOpenURL says, and rejects with no mail app', async () => {
  const link = 'mailto:sam@example.com?subject=Q%26A%20%2B%20thanks';
  Linking.canOpenURL.mockResolvedValue(false);
  await device.openMail(link);
  expect(Linking.openURL).toHaveBeenLastCalledWith(link);

  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(device.openMail(link)).rejects.toThrow('Unable to open');
});

it('copies text', async () => {
  await device.copyText('Thank you');
  expect(Clipboard.setString).toHaveBeenCalledWith('Thank you');
});
