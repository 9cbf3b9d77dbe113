// Builds and serves the browser preview in dev/preview.
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';

// The .web.js entries select files that the libraries ship themselves.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const workletSourcePattern =
  /(packages\/mobile\/src|node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler)))\/.*\.[jt]sx?$/;

/** Records the closures that Reanimated's hooks subscribe to. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: workletSourcePattern,
        code: /worklet|react-native-(reanimated|gesture-handler)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result!.code!, map: result!.map };
      },
    },
  };
}

const apiProxy: ProxyOptions = {
  target: process.env.WAVETRAIL_API_URL ?? 'http://127.0.0.1:3000',
  changeOrigin: true,
  rewrite: path => path.replace(/^\/api/, ''),
  // A phone sees an unreachable API as a network failure, not as a 502.
  configure: proxy =>
    proxy.on('error', (_error, _request, response) => response.destroy()),
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: 'dev/preview',
    clearScreen: false,
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { checks: { moduleLevelDirective: false } },
    },
    worker: { format: 'es' },
    // The preview's data belongs to its origin, so the port must not vary.
    server: {
      host: '127.0.0.1',
      port: 5173,
      strictPort: true,
      proxy: { '/api/': apiProxy },
    },
  };
});
