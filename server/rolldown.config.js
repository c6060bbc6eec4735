import {readFileSync} from 'node:fs';
import {defineConfig} from 'rolldown';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

// The contract is TypeScript source, so it is bundled in. Everything else loads from node_modules.
export default defineConfig({
  input: {main: 'src/main.ts', admin: 'src/admin/main.ts'},
  platform: 'node',
  tsconfig: 'tsconfig.json',
  external: Object.keys(dependencies).map(name => new RegExp(`^${name}(/|$)`)),
  // Nest and TypeORM go by class names.
  output: {
    dir: 'dist',
    cleanDir: true,
    chunkFileNames: 'shared-[hash].js',
    keepNames: true,
  },
});
