// A layer may import only the layers after it.
const APP_LAYERS = [
  ['./App.tsx'],
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components', './src/context', './src/hooks', './src/theme'],
  ['./src/services'],
  ['./src/platform', './src/utils'],
];
const APP = ['./index.js', './App.tsx', './src'];
const TOOLING = ['./dev', './e2e', './bench', './scripts', './__tests__'];

const zones = [
  ...APP_LAYERS.slice(1).flatMap((target, above) =>
    APP_LAYERS.slice(0, above + 1)
      .flat()
      .map(from => ({
        target,
        from,
        except: from === './src/navigation' ? ['./routes.ts'] : [],
        message: 'Imports run one way; see docs/architecture.md.',
      })),
  ),
  {
    target: APP_LAYERS.flat().filter(layer => layer !== './src/platform'),
    from: './src/platform/native',
    message: 'Only index.js hands in the native platform.',
  },
  {target: APP, from: './server'},
  {target: './server/src', from: [...APP, './server/test']},
  {target: './contract', from: [...APP, './server']},
  {
    target: [...APP, './server/src', './contract'],
    from: TOOLING,
    message: 'Nothing that ships may import development tooling.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['android', 'ios', 'build', 'dist', 'test-results'],
  settings: {
    'import/resolver': {typescript: true},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones}],
    // `void` marks a promise that is left to run on purpose.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/test/**', '__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['src/services/**', 'contract/**'],
      rules: {
        'no-restricted-imports': ['error', {paths: ['react', 'react-native']}],
      },
    },
    {
      files: ['server/**', 'dev/**', 'e2e/**', 'bench/**', 'scripts/**'],
      env: {node: true},
    },
  ],
};
