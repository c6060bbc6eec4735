import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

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

export default defineConfig(({mode}) => ({
  root: inBrowserFolder(''),
  cacheDir: fileURLToPath(new URL('../node_modules/.vite', import.meta.url)),
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react()],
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
