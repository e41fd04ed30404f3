import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const root = import.meta.dirname;
const outputDirectory = path.join(root, '../../.output');

// Libraries ship their browser code in `.web` files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// react-native-markdown-display ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root,
  base: './',
  cacheDir: path.join(outputDirectory, 'preview-cache'),
  plugins: [react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  server: { warmup: { clientFiles: ['./phone/main.ts'] } },
  build: {
    outDir: path.join(outputDirectory, 'preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3500,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      input: [path.join(root, 'index.html'), path.join(root, 'phone.html')],
    },
  },
}));
