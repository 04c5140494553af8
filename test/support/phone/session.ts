import { emitter } from '../../../services/observable';
import { createSession } from '../../../services/session/session';
import { pass } from './world';

/** The real session, with `becomes` in the place of Firebase Authentication. */
export function sessionOn({ device }, backends) {
  const users = emitter();
  const signIn = {
    onUser: users.subscribe,
    signOut: async () => users.emit(null),
    revokeApple: jest.fn(async () => true),
  };
  const session = createSession({
    signIn,
    device,
    serverFor: uid => backends[uid].server,
  });
  return {
    session,
    stop: session.start(),
    async becomes(user) {
      users.emit(user);
      await pass(0.1);
    },
  };
}
