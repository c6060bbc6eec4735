import swc from 'unplugin-swc';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  // Nest needs the decorator metadata that SWC emits.
  plugins: [swc.vite({tsconfigFile: 'server/tsconfig.json'})],
  test: {
    include: ['server/test/**/*.test.ts', 'dev/test/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
