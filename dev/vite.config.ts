import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
// React Native packages publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

function inBrowserFolder(path: string): string {
  return fileURLToPath(new URL(`browser/${path}`, import.meta.url));
}

// Fast Refresh cannot replace a running service, or a context that screens already hold.
const restartWithServices: Plugin = {
  name: 'restart-with-services',
  hotUpdate({file}) {
    if (/\/src\/(services|context|utils)\//.test(file)) {
      this.environment.hot.send({type: 'full-reload'});
      return [];
    }
  },
};

export default defineConfig(({mode}) => ({
  root: inBrowserFolder(''),
  cacheDir: fileURLToPath(new URL('../node_modules/.vite', import.meta.url)),
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react(), restartWithServices],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  // Vite would otherwise let any other site on localhost read its replies.
  server: {host: '127.0.0.1', strictPort: true, cors: false},
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(inBrowserFolder),
      moduleTypes,
    },
  },
}));
