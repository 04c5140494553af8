import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/src/createFunctions';
import { basePortOr, layoutOf } from '../stack/layout';
import { DEV_BASE_PORT } from '../standInApi';
import { devParts } from './parts';

const { sweep, ...callables } = createFunctions(() =>
  devParts(layoutOf(basePortOr(DEV_BASE_PORT))),
);

export = {
  ...callables,
  // No emulator fires a schedule, so the stack requests this each minute.
  sweep: onRequest(async (_request, response) => {
    await sweep.run({ scheduleTime: new Date().toISOString() });
    response.end();
  }),
};
