const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

/** A folder may import only from the folders after it. */
const LAYERS = [
  'entry',
  'app',
  'components',
  'hooks',
  'platform',
  'store',
  'storage',
  'locales',
  'constants',
  'models',
];
const TOOLING = ['dev', 'test', 'bench'];

const zones = ['index.ts', ...LAYERS].map((target, place, all) => ({
  target,
  from: [...all.slice(0, place), ...TOOLING],
}));

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/external-module-folders': [path.resolve('node_modules')],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],

          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              'accessibilityHint',
              'placeholder',
              'body',
              'error',
              'alt',
            ],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(Literal[value=/#[0-9a-f]{3}|rgba?\\(/i], TemplateElement[value.raw=/#[0-9a-f]{3}|rgba?\\(/i])',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
]);
