import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../platform';

// Left on, the library polls a Google address to judge reachability. With it
// off, only `isConnected` means anything.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onConnectivity: Device['onConnectivity'] = listener =>
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
