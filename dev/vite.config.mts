import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

// Libraries ship their browser builds as .web.js, and some leave JSX in .js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [react()],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
      },
    },
    build: { rolldownOptions: { moduleTypes }, chunkSizeWarningLimit: 2000 },
  };
});
