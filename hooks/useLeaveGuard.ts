import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds up Back, the swipe and Android's back button until the user has answered. */
export function useLeaveGuard(hasSomethingToLose: boolean) {
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [attempt, setAttempt] = useState<NavigationAction | null>(null);

  usePreventRemove(hasSomethingToLose, ({ data: { action } }) =>
    isAllowed.current ? navigation.dispatch(action) : setAttempt(action),
  );

  return {
    isAsking: attempt !== null,
    stay: () => setAttempt(null),
    leave() {
      setAttempt(null);
      if (attempt) {
        navigation.dispatch(attempt);
      }
    },
    /** For a screen that is about to move on by itself. */
    allow() {
      isAllowed.current = true;
    },
  };
}
