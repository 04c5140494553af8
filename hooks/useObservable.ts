import { useSyncExternalStore } from 'react';
import type { Observable } from '../services/observable';

export const useObservable = <T>(source: Observable<T>): T =>
  useSyncExternalStore(source.subscribe, source.get);
