import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import released from '../../firebase.json';
import { writeJson } from '../functions/jsonFile';
import { HOST, PROJECT_ID } from '../standInApi';
import { ROOT, type Layout } from './layout';

const READY = 'All emulators ready';
/** What a function logged, and the CLI's own errors. */
const WORTH_SHOWING = /^(>(?!.*"DEBUG")|⬢ +(functions|firestore)|Error)/;

function writeConfig({ home, bundle, ports }: Layout) {
  const at = (port: number) => ({ host: HOST, port });
  writeJson(path.join(home, 'firebase.json'), {
    firestore: { rules: path.join(ROOT, released.firestore.rules) },
    functions: {
      source: path.relative(home, bundle),
      runtime: released.functions.runtime,
    },
    emulators: {
      auth: at(ports.auth),
      firestore: {
        ...at(ports.firestore),
        websocketPort: ports.firestoreWebsocket,
      },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      // Test files keep apart by taking a project each.
      singleProjectMode: false,
    },
  });
}

/** The CLI gets settings of its own: nobody's login, and no reason to go online. */
function isolatedCli({ home }: Layout) {
  writeJson(path.join(home, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  return {
    XDG_CONFIG_HOME: home,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
}

interface Options {
  env: NodeJS.ProcessEnv;
  keepData: boolean;
  showLogs: boolean;
}

export function startEmulators(layout: Layout, options: Options) {
  writeConfig(layout);
  // The hub's locator goes here. It is outside the project, since sockets need a short path.
  const scratch = mkdtempSync(path.join(tmpdir(), 'afterword-'));
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...(options.keepData
        ? [`--import=${layout.emulatorData}`, '--export-on-exit']
        : []),
    ],
    {
      cwd: layout.home,
      env: { ...options.env, ...isolatedCli(layout), TMPDIR: scratch },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Out of Ctrl-C's reach: on a second signal the CLI quits without saving.
      detached: true,
    },
  );

  const exited = once(cli, 'close')
    .then(
      () => `The emulators stopped. Their log is ${layout.log}`,
      () =>
        'The Firebase CLI is not on PATH. Install it with `npm install -g firebase-tools@14`.',
    )
    .finally(() => rmSync(scratch, { recursive: true, force: true }));

  const ready = new Promise<void>((resolve, reject) => {
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({ input }).on('line', coloured => {
        const line = stripVTControlCharacters(coloured);
        appendFileSync(layout.log, `${line}\n`);
        if (line.includes(READY)) {
          resolve();
        } else if (options.showLogs && WORTH_SHOWING.test(line)) {
          console.log(line);
        }
      });
    }
    void exited.then(why => reject(new Error(why)));
  });

  const interrupt = () => cli.killed || cli.kill('SIGINT');
  process.once('exit', interrupt);
  return {
    ready,
    /** Resolves with a line for the terminal. */
    exited,
    async stop() {
      // A SIGINT during start-up would overwrite the export with partially imported data.
      await Promise.allSettled([ready]);
      process.off('exit', interrupt);
      interrupt();
      await exited;
    },
  };
}
