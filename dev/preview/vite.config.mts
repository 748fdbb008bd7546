import { defineConfig } from 'vite';
import { createLibraryBrowserFilesPlugin } from './libraryBrowserFilesPlugin.mts';
import { createWorkletsPlugin } from './workletsPlugin.mts';

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  const plugins = [createLibraryBrowserFilesPlugin(), createWorkletsPlugin()];
  // React Native libraries publish JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite',
    clearScreen: false,
    logLevel: 'warn',
    define,
    plugins,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: { rolldownOptions: { moduleTypes, plugins, transform: { define } } },
    build: {
      chunkSizeWarningLimit: Infinity,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        checks: { moduleLevelDirective: false, pluginTimings: false },
        moduleTypes,
      },
    },
    server: {
      host: '127.0.0.1',
      strictPort: true,
      proxy: {
        '/api/': { target: process.env.API_URL, rewrite: path => path.slice('/api'.length) },
      },
    },
  };
});
