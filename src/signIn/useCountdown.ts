import { useEffect, useState } from 'react';

/** Goes by the clock, since timers stop while the user is in their mail app. */
export function useCountdown(ms: number) {
  const [now, setNow] = useState(Date.now);
  const [endsAt, setEndsAt] = useState(now + ms);

  useEffect(() => {
    if (now < endsAt) {
      const timer = setTimeout(() => setNow(Date.now()), 1000);
      return () => clearTimeout(timer);
    }
  }, [now, endsAt]);

  return {
    secondsLeft: Math.max(Math.ceil((endsAt - now) / 1000), 0),
    restart() {
      const start = Date.now();
      setNow(start);
      setEndsAt(start + ms);
    },
  };
}
