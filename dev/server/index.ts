import { once } from 'node:events';
import cors from 'cors';
import express, {
  type ErrorRequestHandler,
  type RequestHandler,
} from 'express';
import type { Server } from '../../functions/src/server';
import type { Layout } from '../stack/layout';
import { HOST } from '../standInApi';
import { standInApi, type RealModels } from './api';
import { audioLinks } from './audioLinks';

const LOOPBACK = /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;

/** The inbox holds sign-in codes, which no other site open in the browser may reach. */
const loopbackOnly: RequestHandler = (request, response, next) => {
  const host = `http://${request.get('Host')}`;
  if (LOOPBACK.test(host) && LOOPBACK.test(request.get('Origin') ?? host)) {
    next();
  } else {
    response.sendStatus(403);
  }
};

const explain: ErrorRequestHandler = (error, _request, response, _next) => {
  response
    .status(error.status ?? 500)
    .type('text')
    .send(String(error));
};

/** Serves `StandInApi`, the audio links and mail attachments. Gives a function that stops it. */
export async function serveStandIns(
  layout: Layout,
  server: Server,
  realModels: RealModels,
) {
  const app = express()
    .use(loopbackOnly, cors({ origin: LOOPBACK }))
    .use('/files', audioLinks(layout.audio))
    .use('/mail', express.static(layout.mail));
  const api = standInApi(layout, server, realModels);
  for (const [name, answer] of Object.entries(api)) {
    app.post(`/${name}`, express.json(), async (request, response) => {
      response.json(await answer(request.body));
    });
  }

  const listener = app.use(explain).listen(layout.ports.standIns, HOST);
  await once(listener, 'listening');
  return () => listener.close().closeAllConnections();
}
