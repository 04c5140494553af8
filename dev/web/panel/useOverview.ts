import { useEffect, useState } from 'react';
import { askStandIns, type Controls, type StandInApi } from '../../standInApi';
import { ports } from '../firebase';

export type Overview = ReturnType<StandInApi['overview']>;

const POLL_MS = 1000;

/** Null while the stand-ins' server does not answer. */
export function useOverview() {
  const [overview, setOverview] = useState<Overview | null>(null);

  useEffect(() => {
    const poll = () =>
      askStandIns(ports, 'overview').then(setOverview, () => setOverview(null));
    const timer = setInterval(poll, POLL_MS);
    void poll();
    return () => clearInterval(timer);
  }, []);

  function control(change: Partial<Controls>) {
    setOverview(
      now => now && { ...now, controls: { ...now.controls, ...change } },
    );
    void askStandIns(ports, 'setControls', change);
  }

  return { overview, control };
}
