import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { MODEL_TIMEOUTS_MS } from '../../functions/src/analysis';
import { diskAudioStore } from '../functions/diskAudioStore';
import { mailFolder } from '../functions/mailFolder';
import { pocketSphinx } from '../models/pocketSphinx';
import { ruleBasedAnalyst } from '../models/ruleBasedAnalyst';
import { serveStandIns } from '../server';
import { bundleFunctions } from './bundle';
import { functionUrl } from './client';
import { connect, disconnect, OFFLINE_ENV } from './connect';
import { startEmulators } from './emulators';
import { layoutOf, ROOT, type Layout } from './layout';
import { checkJava, checkPorts } from './prerequisites';
import { createTeardown, type Teardown } from './teardown';
import { warmUp } from './warmUp';

const SWEEP_EVERY_MS = 60_000;

interface Options {
  basePort: number;
  /** Keeps the data there from one start to the next. Without it, the stack starts empty. */
  dataFolder?: string;
  /** Settings for the Functions. Only a URL given here brings in a real adapter. */
  env?: NodeJS.ProcessEnv;
  /** Reloads the Functions on an edit, and prints what they log. */
  watch?: boolean;
}

function resetFolders({ home, data }: Layout, dataFolder?: string) {
  rmSync(home, { recursive: true, force: true });
  mkdirSync(home, { recursive: true });
  mkdirSync(dataFolder ?? data, { recursive: true });
  if (dataFolder) {
    symlinkSync(path.resolve(dataFolder), data, 'junction');
  }
}

const envOf = ({ basePort, env }: Options): NodeJS.ProcessEnv => ({
  ...process.env,
  TRANSCRIBER_URL: '',
  ANALYST_URL: '',
  SMTP_URL: '',
  ...env,
  ...OFFLINE_ENV,
  AFTERWORD_PORT: String(basePort),
  AFTERWORD_ROOT: ROOT,
  PATH: [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(
    path.delimiter,
  ),
});

async function start(options: Options, { defer, stop }: Teardown) {
  const { basePort, dataFolder, watch = false } = options;
  const layout = layoutOf(basePort);
  const env = envOf(options);
  checkJava();
  await checkPorts(layout.ports);
  resetFolders(layout, dataFolder);
  mkdirSync(layout.audio, { recursive: true });

  // Always stand-ins, so that two thousand samples never go to a real model.
  const server = connect(layout.ports, {
    models: {
      transcriber: pocketSphinx,
      analyst: ruleBasedAnalyst,
      timeoutsMs: MODEL_TIMEOUTS_MS,
    },
    audio: diskAudioStore(layout),
    mailer: mailFolder(layout),
    stores: {},
  });
  defer(() => disconnect(server));

  const realModel = (role: string) =>
    (env[`${role}_URL`] && env[`${role}_MODEL`]) || null;
  defer(
    await serveStandIns(layout, server, {
      transcriber: realModel('TRANSCRIBER'),
      analyst: realModel('ANALYST'),
    }),
  );
  defer(await bundleFunctions(layout, watch));

  const emulators = startEmulators(layout, {
    env,
    keepData: dataFolder !== undefined,
    showLogs: watch,
  });
  defer(emulators.stop);
  await emulators.ready;
  await warmUp(layout, server);

  const sweeping = setInterval(
    () => fetch(functionUrl(layout.ports, 'sweep')).catch(console.error),
    SWEEP_EVERY_MS,
  );
  defer(() => clearInterval(sweeping));

  return {
    ...layout,
    /** The server's code on this stack's data, for seeding it and looking into it. */
    server,
    /** Resolves, with a line that says so, when the emulators are gone. */
    exited: emulators.exited,
    /** Runs a command against this stack and gives its exit code. `stop` ends it too. */
    async run(command: string, ...args: string[]): Promise<number> {
      const child = spawn(command, args, { cwd: ROOT, env, stdio: 'inherit' });
      const closed = once(child, 'close');
      defer(() => child.kill('SIGINT') && closed);
      return (await closed)[0] ?? 1;
    },
    stop,
  };
}

/** Starts the emulators, the dev Functions and the stand-ins' server. Ctrl-C stops them too. */
export async function startStack(options: Options) {
  const teardown = createTeardown();
  try {
    return await start(options, teardown);
  } catch (error) {
    await teardown.stop();
    throw error;
  }
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
