import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const apiPort = process.env.API_PORT ?? '8000';
const aiStandInPort = process.env.AI_STAND_IN_PORT ?? '8001';
const driveStandInPort = process.env.DRIVE_STAND_IN_PORT ?? '8002';

// Libraries ship their browser code as `.web` variants. The app itself has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the worklets Babel plugin, as Metro does, on the files that may hold a worklet. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(mobile\/src|react-native-(gesture-handler|keyboard-controller))\/.*\.[jt]sx?$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

function buildProxy(prefix: string, port: string) {
  const rewrite = (path: string) => path.slice(prefix.length);
  return { [`${prefix}/`]: { target: `http://127.0.0.1:${port}`, rewrite } };
}

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  worker: { format: 'es', rolldownOptions: { external: [/opsqlite-web-wasm-asset/] } },
  build: {
    outDir: resolvePath('../dist'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('phone.html')],
      checks: { moduleLevelDirective: false, bundlerTimings: false },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      ...buildProxy('/api', apiPort),
      ...buildProxy('/ai-stand-in', aiStandInPort),
      ...buildProxy('/drive', driveStandInPort),
    },
  },
}));
