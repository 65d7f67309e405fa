import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries' own web files come first.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Several React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(() => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: process.env.NODE_ENV !== 'production', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  worker: { format: 'es' as const },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  server: { port: 5173, strictPort: true },
}));
