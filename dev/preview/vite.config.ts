import { defineConfig } from 'vite';

// React Native libraries publish their browser code as `.web.js` files, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: 'dev/preview',
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  server: { strictPort: true },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      // The 'use client' directives of the libraries concern server rendering only.
      checks: { moduleLevelDirective: false },
      // Tesseract derives the file name of its language data, so that name cannot have a hash.
      output: { assetFileNames: 'assets/[name][extname]' },
    },
  },
}));
