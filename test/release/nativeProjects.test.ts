import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { appId } from '../../app.json';
import { dependencies } from '../../package.json';
import { fonts } from '../../styles/tokens';
import { emptyFolder, read, readJson, ROOT, run } from './workspace';

const MANIFEST = 'src/main/AndroidManifest.xml';

const config = JSON.parse(run('npx', 'react-native', 'config'));
const folderOf = library => path.join(ROOT, 'node_modules', library);
const nativeLibraries = Object.keys(dependencies).filter(library =>
  existsSync(path.join(folderOf(library), 'android')),
);

it('autolinks every native library, and Apple sign-in on iOS alone', () => {
  const unlinkedOn = platform =>
    nativeLibraries.filter(
      library => !config.dependencies[library]?.platforms[platform],
    );
  assert.deepEqual(unlinkedOn('ios'), []);
  assert.deepEqual(unlinkedOn('android'), [
    '@invertase/react-native-apple-authentication',
  ]);
});

for (const platform of ['ios', 'android']) {
  it(`generates every library's bindings for ${platform}`, () => {
    const folder = emptyFolder(`${platform}-codegen`);
    run(
      'node',
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${folder}`,
    );
    const generated = readdirSync(folder, { recursive: true }).map(file =>
      path.basename(file),
    );
    const expected = nativeLibraries
      .map(library => readJson(folderOf(library), 'package.json').codegenConfig)
      .filter(codegen => codegen && !codegen.includesGeneratedCode)
      .map(({ name }) => `${name}JSI.h`);

    assert.notEqual(expected.length, 0);
    assert.deepEqual(
      expected.filter(header => !generated.includes(header)),
      [],
    );
  });
}

it("asks Android for no unused permission, with the libraries' own merged in", () => {
  const tags = nativeLibraries
    .flatMap(
      library =>
        config.dependencies[library].platforms.android?.sourceDir ?? [],
    )
    .concat(path.join(ROOT, 'android/app'))
    .filter(folder => existsSync(path.join(folder, MANIFEST)))
    .flatMap(
      folder => read(folder, MANIFEST).match(/<uses-permission[^>]*>/g) ?? [],
    );
  const nameOf = tag => /android:name="[^"]*?(\w+)"/.exec(tag)[1];
  const removed = tags
    .filter(tag => tag.includes('tools:node="remove"'))
    .map(nameOf);

  assert.deepEqual(
    new Set(tags.map(nameOf).filter(name => !removed.includes(name))),
    new Set(['ACCESS_NETWORK_STATE', 'INTERNET', 'RECORD_AUDIO', 'VIBRATE']),
  );
});

it('links every font that the styles name', () => {
  for (const { fontFamily } of Object.values(fonts)) {
    const file = `${fontFamily}.ttf`;
    assert.ok(existsSync(path.join(ROOT, 'assets/fonts', file)), file);
    assert.ok(read('ios/Afterword/Info.plist').includes(file), file);
    assert.ok(
      read('ios/Afterword.xcodeproj/project.pbxproj').includes(
        `${file} in Resources`,
      ),
      file,
    );
  }
});

it('gives both projects the app id', () => {
  const bundleIds = read('ios/Afterword.xcodeproj/project.pbxproj').match(
    /(?<=PRODUCT_BUNDLE_IDENTIFIER = "?)[\w.]+/g,
  );
  assert.deepEqual(new Set(bundleIds), new Set([appId]));
  assert.equal(config.project.android.applicationId, appId);
});
