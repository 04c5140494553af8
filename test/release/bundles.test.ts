import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { transformSync } from 'esbuild';
import { emptyFolder, readJson, ROOT, run } from './workspace';

const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin' }[process.platform],
  'hermesc',
);
/** Node and Chromium have the rest of `Intl`, so only a phone would crash on it. */
const INTL_THAT_HERMES_LACKS =
  /\bIntl\b(?!\.(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\b)[.\w]*/g;

const standInsAmong = files => files.filter(file => /^(dev|test)\//.test(file));

function bundle(entry, platform, { dev }) {
  const output = path.join(
    emptyFolder(`${platform}-${dev ? 'debug' : 'release'}`),
    'main.jsbundle',
  );
  run(
    'npx',
    'react-native',
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    `--dev=${dev}`,
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
  );
  const { sources, sourcesContent } = readJson(`${output}.map`);
  const files = sources.map(file => path.relative(ROOT, file));
  return { output, files, textOf: file => sourcesContent[files.indexOf(file)] };
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    let built;
    before(() => {
      built = bundle('index.js', platform, { dev: false });
    });

    it('compiles to Hermes bytecode', () => {
      const bytecode = `${built.output}.hbc`;
      run(HERMESC, '-emit-binary', '-O', '-w', '-out', bytecode, built.output);
      assert.ok(statSync(bytecode).size > 0);
    });

    it('holds the app, and nothing from dev/ or test/', () => {
      assert.ok(built.files.includes('App.tsx'));
      assert.deepEqual(standInsAmong(built.files), []);
    });

    it('uses only the parts of Intl that Hermes has', () => {
      const uses = built.files
        .filter(file => /^(?!node_modules\/).*\.[jt]sx?$/.test(file))
        .flatMap(file => {
          const withoutComments = transformSync(built.textOf(file), {
            loader: file.endsWith('.ts') ? 'ts' : 'tsx',
            minifyWhitespace: true,
          }).code;
          const found = withoutComments.match(INTL_THAT_HERMES_LACKS) ?? [];
          return found.map(api => `${file}: ${api}`);
        });
      assert.deepEqual(uses, []);
    });

    // With two copies, a service registers with one and is looked up in the other.
    it("holds one copy of Firebase's core, and Auth's build for phones", () => {
      const partsOf = name =>
        built.files.filter(file => file.includes(`/@firebase/${name}/dist/`));
      assert.equal(partsOf('app').length, 1);
      assert.match(partsOf('auth')[0], /\/dist\/rn\//);
    });
  });
}

it('bundles the debug entry, with its stand-ins', () => {
  const { files } = bundle('dev/native/index.tsx', 'android', { dev: true });
  assert.ok(files.includes('services/device/recorder.ts'));
  assert.ok(standInsAmong(files).includes('dev/app/testStore.tsx'));
});

it('builds the Functions with nothing from dev/ or test/', () => {
  const folder = emptyFolder('functions');
  run(
    'npm',
    'run',
    'build',
    '--workspace=functions',
    '--',
    `--outfile=${folder}/index.js`,
    `--metafile=${folder}/meta.json`,
  );
  const files = Object.keys(readJson(folder, 'meta.json').inputs).map(file =>
    path.join('functions', file),
  );
  assert.ok(files.includes('functions/src/index.ts'));
  assert.deepEqual(standInsAmong(files), []);
});
