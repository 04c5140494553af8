import type { CallableName, CallableReply } from '../../domain/callables';
import { isReason, Refusal } from '../../domain/refusals';
import type { Server } from '../../functions/src/server';
import { PROJECT_ID, type Ports } from '../standInApi';
import { urlOf } from './layout';

export const functionUrl = (ports: Ports, name: CallableName | 'sweep') =>
  `${urlOf(ports.functions)}/${PROJECT_ID}/us-central1/${name}`;

async function post<Reply>(url: string, body: object, idToken?: string) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Reply;
}

/** Asks the Auth emulator as a phone does, for example to `signUp`. */
export const askAuth = (ports: Ports, action: string, body: object) =>
  post<{ idToken?: string; localId?: string }>(
    `${urlOf(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=emulator`,
    { ...body, returnSecureToken: true },
  );

/** Calls the Functions over HTTP. A refusal is thrown as a `Refusal`. */
export const httpClient =
  (ports: Ports, idToken?: string) =>
  async <N extends CallableName>(name: N, data: unknown = null) => {
    const { result, error } = await post<{
      result: CallableReply<N>;
      error?: { message: string; details?: { reason?: unknown } };
    }>(functionUrl(ports, name), { data }, idToken);
    if (error) {
      const reason = error.details?.reason;
      throw isReason(reason) ? new Refusal(reason) : new Error(error.message);
    }
    return result;
  };

export async function signedInClient(
  ports: Ports,
  server: Server,
  uid: string,
) {
  const token = await server.auth.createCustomToken(uid);
  const { idToken } = await askAuth(ports, 'signInWithCustomToken', { token });
  return httpClient(ports, idToken);
}
