import { httpAnalyst } from '../../../functions/src/adapters/models/httpAnalyst';
import { httpTranscriber } from '../../../functions/src/adapters/models/httpTranscriber';
import { MODEL_TIMEOUTS_MS } from '../../../functions/src/analysis';
import { startModelServer } from '../../support/modelServer';

const started = [];
afterEach(() => Promise.all(started.splice(0).map(server => server.close())));

/** The real adapters, on a server that lasts until the test ends. */
export async function overHttp({ transcript = '', timeoutsMs = {} } = {}) {
  const server = await startModelServer({ transcript });
  started.push(server);
  const { url } = server;
  const models = {
    transcriber: httpTranscriber({ url, model: 'ears', key: 'key-1' }),
    analyst: httpAnalyst({ url: `${url}/`, model: 'coach' }),
    timeoutsMs: { ...MODEL_TIMEOUTS_MS, ...timeoutsMs },
  };
  return { server, models };
}
