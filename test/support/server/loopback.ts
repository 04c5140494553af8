import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** An HTTP server for one Jest file. Set `answer(request)` to give `{ status, headers, body }`. */
export function loopbackServer() {
  const peer = { origin: '', requests: [], answer: undefined };
  const listener = createServer(async (incoming, response) => {
    const { method, headers } = incoming;
    const url = new URL(incoming.url, peer.origin);
    const request = { method, headers, url, body: await buffer(incoming) };
    peer.requests.push(request);
    const { status = 200, body = {}, ...reply } = peer.answer(request);
    response
      .writeHead(
        status,
        reply.headers ?? { 'Content-Type': 'application/json' },
      )
      .end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });

  beforeAll(async () => {
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    peer.origin = `http://127.0.0.1:${listener.address().port}`;
  });
  beforeEach(() => {
    peer.requests = [];
    peer.answer = () => ({ status: 404 });
  });
  afterAll(() => listener.close().closeAllConnections());
  return peer;
}
