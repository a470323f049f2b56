const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Imports run down this list, and may skip layers.
const LAYERS = [
  ['app'],
  ['components'],
  ['context'],
  ['store', 'styles'],
  ['services'],
  ['sync'],
  ['db', 'api'],
  ['device'],
  ['models'],
];
const APP = LAYERS.flat();

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way, from app down to models.',
  })),
  {
    target: APP.filter((layer) => layer !== 'device'),
    from: 'device',
    except: ['./types.ts'],
    message: 'Only an entry point imports a device implementation.',
  },
  { target: [...APP, 'index.ts'], from: 'server', message: 'The app holds only the interface.' },
  {
    target: 'server',
    from: APP.filter((layer) => layer !== 'models'),
    message: 'The server shares only models.',
  },
  {
    target: [...APP, 'index.ts', 'server'],
    from: ['dev', 'test', 'bench'],
    message: 'Nothing that ships imports dev, test or bench.',
  },
];

const TESTS = ['**/*.test.*', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/.data', 'test-results', 'android', 'ios']),
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  // The benchmark's peers are installed apart from the rest.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['models/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!zod$|\\./)', message: 'Models import only zod and each other.' },
          ],
        },
      ],
    },
  },
]);
