import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const ZOD_FREE = '(catalog|zodiac|envelope|events|[\\w-]*limits)$';

/** Imports run one way. Each entry says what `target` may not import. */
const LAYERS = [
  { target: ['./app', './src', './contract'], from: './backend', message: 'The two sides meet only in contract/.' },
  { target: ['./backend', './contract'], from: ['./app', './src'], message: 'The two sides meet only in contract/.' },
  { target: './src', from: './app', message: 'Routes import features, never the reverse.' },
  {
    target: ['./src/components', './src/api'],
    from: './src/features',
    message: 'Only routes and features use features.',
  },
  { target: './src/api', from: './src/components', message: 'The API client draws nothing.' },
  {
    target: './backend/src/astrology',
    from: './backend/src',
    except: ['./astrology'],
    message: 'astrology/ is pure: it imports only itself and contract/.',
  },
];

const forbidImports = (...patterns) => ({ '@typescript-eslint/no-restricted-imports': ['error', { patterns }] });
const onlyTypesFrom = (regex) => ({
  regex,
  allowTypeImports: true,
  message: 'This would put zod in the app’s bundle.',
});
const notUpward = (layers) => ({
  regex: `\\.(${layers})$`,
  allowTypeImports: true,
  message: 'Imports run routes → service → queries.',
});

export default defineConfig([
  globalIgnores(['dist', '.expo', '.data', 'android', 'ios', 'test-results', 'playwright-report', 'expo-env.d.ts']),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: LAYERS }],
      // The compiler checks these, and faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|json)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'contract/fields.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbidImports(onlyTypesFrom(`^zod|(^@|/)contract/(?!${ZOD_FREE})`)),
  },
  {
    files: ['contract/{catalog,zodiac,envelope,events,*limits}.ts'],
    rules: forbidImports(onlyTypesFrom(`^zod|^\\./(?!${ZOD_FREE})`)),
  },
  { files: ['backend/**/*.service.ts'], rules: forbidImports(notUpward('routes')) },
  { files: ['backend/**/*.queries.ts'], rules: forbidImports(notUpward('routes|service|jobs')) },
  {
    files: ['backend/src/astrology/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...forbidImports({
        regex: '^(?!\\.|(astronomy-engine|luxon|node:crypto)$)',
        message: 'astrology/ is pure: no database, files, network or Express.',
      }),
      'no-restricted-globals': ['error', 'fetch', 'process', 'performance', 'setTimeout'],
      'no-restricted-properties': [
        'error',
        ...['Date', 'DateTime'].map((object) => ({
          object,
          property: 'now',
          message: 'Take the time as an argument.',
        })),
        { object: 'Math', property: 'random', message: 'Choose from a seed.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Take the time as an argument.' },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    // Nothing here is React, and the hook rules are the slowest of all.
    files: ['{backend,bench,contract,e2e,scripts}/**'],
    rules: Object.fromEntries(
      expo
        .flatMap((config) => Object.keys(config.rules ?? {}))
        .filter((rule) => /^(react|expo\/)/.test(rule))
        .map((rule) => [rule, 'off']),
    ),
  },
]);
