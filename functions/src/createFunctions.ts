import { initializeApp, type App } from 'firebase-admin/app';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { callableInputs, type CallableName } from '../../domain/callables';
import { Refusal } from '../../domain/refusals';
import type { Caller } from './accounts/caller';
import { logError } from './errors';
import { handle } from './handle';
import type { Parts } from './parts';
import { createServer, type Server } from './server';
import { sweep } from './sweep';
import { TIMEOUT_SECONDS } from './timeouts';

function callerOf({ auth, rawRequest }: CallableRequest): Caller {
  // Google's front end appends the address that it saw. Earlier entries are the client's claims.
  const ip = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { ip: ip ?? 'unknown', token: auth?.token };
}

function toHttpsError(name: CallableName, error: unknown): HttpsError {
  if (error instanceof Refusal) {
    const { reason } = error;
    return new HttpsError('failed-precondition', reason, { reason });
  }
  logError(`${name} failed`, error);
  return new HttpsError('internal', 'server_error', { reason: 'server_error' });
}

/** `parts` is first asked at a request, since settings cannot be read while deploying. */
export function createFunctions(parts: (app: App) => Parts) {
  const app = initializeApp();
  let server: Server | undefined;
  const getServer = () => (server ??= createServer(app, parts(app)));

  const callable = (name: CallableName) =>
    onCall({ timeoutSeconds: TIMEOUT_SECONDS[name] }, async request => {
      try {
        return await handle(getServer(), callerOf(request), name, request.data);
      } catch (error) {
        throw toHttpsError(name, error);
      }
    });

  const names = Object.keys(callableInputs) as CallableName[];
  const callables = Object.fromEntries(
    names.map(name => [name, callable(name)]),
  ) as Record<CallableName, CallableFunction<unknown, unknown>>;

  return {
    ...callables,
    sweep: onSchedule(
      { schedule: 'every 1 minutes', timeoutSeconds: TIMEOUT_SECONDS.sweep },
      () => sweep(getServer()),
    ),
  };
}
