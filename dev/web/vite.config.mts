import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The stack that starts Vite sets this. The preview has the first of its ports.
const basePort = Number(process.env.AFTERWORD_PORT);
const address = {
  host: '127.0.0.1',
  port: basePort,
  strictPort: true,
};
const output = `../../.local/preview-${basePort}`;

const alias = {
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
  'react-native': 'react-native-web',
};

// Libraries ship their own browser versions under these names. The app has none.
const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js'].map(language => platform + language),
);

const USES_WORKLETS =
  /react-native-(gesture-handler|reanimated|worklets|keyboard-controller)/;

/** The Babel step that Metro runs for Reanimated. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    const filename = id.replace(/\?.*/, '');
    const isScript =
      /\.[jt]sx?$/.test(filename) && !filename.includes('/.local/');
    if (
      !isScript ||
      !USES_WORKLETS.test(id.includes('node_modules') ? id : code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      // The dependency scan passes source files before their types are stripped.
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

// UI Kitten ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    root: import.meta.dirname,
    cacheDir: `${output}/cache`,
    plugins: [react(), worklets],
    define: { ...define, 'import.meta.env.BASE_PORT': basePort },
    resolve: { alias, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: `${output}/site`,
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: { moduleTypes },
    },
    server: address,
    preview: address,
  };
});
