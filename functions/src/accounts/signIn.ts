import type { CallableInput } from '../../../domain/callables';
import type { Server } from '../server';
import { unlessNoUser, type Caller } from './caller';
import { redeemCode } from './signInCodes';

async function ownerOf({ auth }: Server, email: string) {
  const user = await auth.getUserByEmail(email).catch(unlessNoUser);
  if (user?.emailVerified) {
    return user;
  }
  // Anyone can register an address that is not theirs, and would keep their way in.
  if (user) {
    await auth.deleteUser(user.uid);
  }
  return auth.createUser({ email, emailVerified: true });
}

export async function verifySignInCode(
  server: Server,
  _caller: Caller,
  { email, code }: CallableInput<'verifySignInCode'>,
) {
  await redeemCode(server, email, code);
  const { uid } = await ownerOf(server, email);
  return { token: await server.auth.createCustomToken(uid) };
}
