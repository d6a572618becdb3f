import path from 'node:path';

import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
// Libraries find their own browser builds through .web.js; the app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const UNTRANSPILED_LIBRARY_PATTERN =
  /node_modules\/react-native-(actions-sheet|keyboard-controller|reanimated|worklets)\//;

function isUntranspiled(filePath) {
  const isLibrary = filePath.includes('node_modules');
  return (
    filePath.endsWith('.js') &&
    (!isLibrary || UNTRANSPILED_LIBRARY_PATTERN.test(filePath))
  );
}

const babelPlugin = {
  name: 'jsx-and-worklets',
  enforce: 'pre',
  async transform(source, moduleId) {
    const [filePath] = moduleId.split('?');
    if (!path.isAbsolute(filePath) || !isUntranspiled(filePath)) {
      return null;
    }
    const {code, map} = await transformAsync(source, {
      filename: filePath,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
        'react-native-worklets/plugin',
      ],
    });
    return {code, map};
  },
};

export default defineConfig(({mode}) => {
  const serverOptions = {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
      },
    },
  };

  return {
    root: import.meta.dirname,
    clearScreen: false,
    plugins: [babelPlugin],
    define: {global: 'globalThis', __DEV__: mode === 'development'},
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [babelPlugin],
        resolve: {extensions: EXTENSIONS},
      },
    },
    server: serverOptions,
    preview: serverOptions,
    build: {
      outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
      emptyOutDir: true,
      // Browser tests identify components by name.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
});
