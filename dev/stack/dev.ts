import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { devParts } from '../functions/parts';
import { askStandIns, DEV_BASE_PORT } from '../standInApi';
import { basePortOr, layoutOf, ROOT, urlOf } from './layout';
import { script } from './script';
import { startStack, type Stack } from './startStack';

const ENV_FILE = path.join(ROOT, 'dev/.env');

async function announce({ ports, log }: Stack) {
  const preview = urlOf(ports.preview);
  while (!(await fetch(preview).catch(() => null))) {
    await delay(200);
  }
  const { realModels, hasPocketSphinx } = await askStandIns(ports, 'overview');
  const standInSpeech = hasPocketSphinx
    ? 'PocketSphinx, which hears your voice roughly'
    : "the dev panel's script, NOT your voice (that needs ffmpeg and PocketSphinx)";
  console.log(`
Afterword is ready at ${preview}

  Speech    ${realModels.transcriber ?? standInSpeech}
  Analysis  ${realModels.analyst ?? 'a rule-based stand-in'}
  Log       ${path.relative(ROOT, log)}

Ctrl-C stops it and keeps your data.`);
}

script(async () => {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  const basePort = basePortOr(DEV_BASE_PORT);
  // Names a missing setting now, and not at the first call.
  devParts(layoutOf(basePort));

  console.log('Starting the emulators…');
  const stack = await startStack({
    basePort,
    dataFolder: path.join(ROOT, '.local/data', String(basePort)),
    env: process.env,
    watch: true,
  });
  const previewExited = stack
    .run(
      'vite',
      '--config=dev/web/vite.config.mts',
      '--logLevel=warn',
      '--clearScreen=false',
    )
    .then(() => 'The preview stopped.');
  void announce(stack);

  const why = await Promise.race([stack.exited, previewExited]);
  await stack.stop();
  throw new Error(why);
});
