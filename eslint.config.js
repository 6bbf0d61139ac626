const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const APP = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'];

const UNSHIPPED = {
  regex: '(^|/)(dev|test)/',
  message: 'Shipped code uses nothing from dev/ or test/.',
};
const OF_APP = { regex: '^@/|\\.\\./src/|^(react|expo)', message: 'This belongs to the app.' };
const OF_SERVER = { regex: '(^|/)server(/|$)|^node:', message: 'This belongs to the server.' };
const WHOLE_DATE_FNS = {
  regex: '^date-fns$',
  message: 'Import date-fns/<name>: Metro bundles all that an index names.',
};

const boundary = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [UNSHIPPED, ...patterns] }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist', '.expo', 'test-results'] },
  expo,
  prettier,
  {
    rules: {
      // TypeScript checks these, and knows about .web.ts files and package exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@mistmark/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.js', 'plugins/**', 'server/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  boundary(['domain/**/*.ts'], OF_APP, OF_SERVER, WHOLE_DATE_FNS),
  boundary(['server/**/*.ts'], OF_APP),
  boundary(APP, OF_SERVER, WHOLE_DATE_FNS),
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: APP,
    ignores: ['src/theme.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-f]{6}|rgba?\\(/i]',
          message: 'Colours are written in src/theme.ts.',
        },
        {
          selector: 'Literal[value=/(?=.*\\bshrink\\b)(?=.*\\bgrow\\b).*\\bbasis-/]',
          message:
            'Yoga sets flex-basis to 0 on a sole grow+shrink child, so its row never wraps on native. Replace shrink with max-w-full.',
        },
        { selector: "Identifier[name='__DEV__']", message: 'Stand-ins are handed in by dev/.' },
      ],
    },
  },
]);
