import { AppState } from 'react-native';
import type { Device } from '../platform';

export const onForeground: Device['onForeground'] = listener => {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
};
