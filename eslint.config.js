const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** Directories of src/, highest first. A directory imports only from its own row and the rows below it. */
const LAYERS = [
  ['platform'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'widget'],
  ['api', 'domain'],
  ['config', 'types', 'utils'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  globalIgnores(['build', 'android', 'ios', '**/dist', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/App.tsx', from: './src/platform' },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts', './benchmark'] },
          ],
        },
      ],
      'import/order': [
        'error',
        { groups: ['builtin', 'external', 'parent', 'sibling'], alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/{api,domain,store,utils}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['benchmark/browserProbes.js'], languageOptions: { globals: globals.browser } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
