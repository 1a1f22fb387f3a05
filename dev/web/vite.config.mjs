import path from 'node:path';
import babel from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
// The `.web` extensions select libraries' own browser builds. Product code has no such files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in `.js` files and re-export types as values.
const ROLLDOWN_OPTIONS = { shimMissingExports: true, moduleTypes: { '.js': 'jsx' } };
const PARSER_PLUGINS = { '.js': ['jsx'], '.ts': ['typescript'], '.tsx': ['typescript', 'jsx'] };
const WORKLET_USAGE = /['"]worklet['"]|react-native-(reanimated|gesture-handler)/;

/** Applies Reanimated's Babel plugin to the files that can contain worklets. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    const parserPlugins = PARSER_PLUGINS[path.extname(filename)];
    if (!parserPlugins || filename.includes('/.cache/vite/') || !WORKLET_USAGE.test(source)) {
      return null;
    }
    const { code, map } = await babel.transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: parserPlugins },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code, map };
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'process.env.EXPO_OS': '"web"',
  };
  return {
    root: import.meta.dirname,
    cacheDir: path.join(PROJECT_ROOT, '.cache/vite'),
    logLevel: 'warn',
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    oxc: {
      jsx: { runtime: 'automatic', importSource: 'nativewind' },
      typescript: { onlyRemoveTypeImports: false },
    },
    css: { postcss: { plugins: [tailwindcss()] } },
    server: { warmup: { clientFiles: ['./main.tsx'] } },
    optimizeDeps: {
      rolldownOptions: {
        ...ROLLDOWN_OPTIONS,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: path.join(PROJECT_ROOT, 'build/web'),
      emptyOutDir: true,
      rolldownOptions: ROLLDOWN_OPTIONS,
    },
  };
});
