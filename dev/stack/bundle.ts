import path from 'node:path';
import { context } from 'esbuild';
import manifest from '../../functions/package.json';
import { writeJson } from '../functions/jsonFile';
import { ROOT, type Layout } from './layout';

/** Builds the dev entry into a package for the emulator. Gives a function that ends the watch. */
export async function bundleFunctions({ bundle }: Layout, watch: boolean) {
  writeJson(path.join(bundle, 'package.json'), manifest);
  const bundler = await context({
    entryPoints: [path.join(ROOT, 'dev/functions/index.ts')],
    outfile: path.join(bundle, manifest.main),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    packages: 'external',
  });
  await bundler.rebuild();
  if (watch) {
    await bundler.watch();
  }
  return () => bundler.dispose();
}
