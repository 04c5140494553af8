import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Entry } from '../services/history/entry';

export function useOpenEntry() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, status }: Entry) =>
      status === 'draft'
        ? navigation.navigate('Record', { id, startNow: false })
        : navigation.navigate('Debrief', { id }, { pop: true }),
    [navigation],
  );
}
