import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * For a control that changes under the thumb. It is briefly out of use after
 * a tap, so that the second half of a double tap lands on nothing.
 */
export function useSingleTap(action: () => void, { justTapped = false } = {}) {
  const [isSettling, setSettling] = useState(justTapped);

  useEffect(() => {
    if (isSettling) {
      const timer = setTimeout(() => setSettling(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isSettling]);

  return {
    disabled: isSettling,
    onPress() {
      setSettling(true);
      action();
    },
  };
}
