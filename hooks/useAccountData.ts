import { useSyncExternalStore } from 'react';
import { useAccount } from './contexts';
import { useObservable } from './useObservable';

/** Undefined until the first answer from the server. */
export const useProfile = () => useObservable(useAccount().profile);

export const useEntries = () => useObservable(useAccount().history);

export const useSyncState = () => useObservable(useAccount().sync);

/** Undefined once the debrief is deleted. */
export function useEntry(id: string | undefined) {
  const { history } = useAccount();
  return useSyncExternalStore(history.subscribe, () =>
    history.get().find(entry => entry.id === id),
  );
}
