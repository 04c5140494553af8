import { oneAtATime } from '../timing';

export const TICK_SECONDS = 0.1;

export interface SessionHolder {
  use: 'recording' | 'playback';
  /** Later calls wait for this, so nothing slow belongs in it. */
  open?(): Promise<unknown>;
  close(): Promise<unknown>;
}

// iOS gives the app one audio session, and nitro-sound guards none of its calls
// against another, so every change of hands waits its turn.
let holder: SessionHolder | null = null;
const inTurn = oneAtATime();

async function closeHolder() {
  const leaving = holder;
  holder = null;
  await leaving?.close();
}

export const audioSession = {
  isHeldBy: (candidate: SessionHolder) => holder === candidate,

  /** Playback gives way to anything. A recording gives way to nothing. */
  take: (next: SessionHolder) =>
    inTurn(async () => {
      if (holder?.use === 'recording') {
        throw new Error('A recording is in progress.');
      }
      await closeHolder();
      holder = next;
      try {
        await next.open?.();
      } catch (error) {
        await closeHolder();
        throw error;
      }
    }),

  release: (use: SessionHolder['use']) =>
    inTurn(async () => {
      if (holder?.use === use) {
        await closeHolder();
      }
    }),
};
