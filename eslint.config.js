const babelParser = require('@babel/eslint-parser');
const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const banImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const SERVER = {
  group: ['@storage/backend', '**/backend/**'],
  message: 'The app and the server share only @storage/rules.',
};
const APP = { ...SERVER, group: ['@storage/mobile', '**/mobile/**'] };
const HTTP = { group: ['axios', '**/api/*'], message: 'Use a hook, store or service.' };
const IO = { group: ['node:*', 'react*', '@nestjs/*'], message: 'Rules are pure functions.' };

const missingOnHermes = (selector, name) => ({ selector, message: `Hermes lacks ${name}.` });

module.exports = [
  {
    ignores: [
      '**/dist/',
      'backend/generated/',
      '**/.expo/',
      '**/.stryker-tmp/',
      'reports/',
      'mobile/{ios,android}/',
    ],
  },
  js.configs.recommended,
  {
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'decorators-legacy'] },
        },
      },
      globals: globals.node,
    },
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['backend/**'], rules: banImports(APP) },
  { files: ['rules/src/**'], rules: banImports(APP, SERVER, IO) },
  {
    files: ['mobile/**'],
    languageOptions: { globals: { ...globals.browser, __DEV__: 'readonly' } },
    plugins: { react, 'react-hooks': reactHooks },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...banImports(SERVER),
    },
  },
  { files: ['mobile/test/phone/app.test.js'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['mobile/src/{screens,components}/**'], rules: banImports(SERVER, HTTP) },
  {
    files: ['mobile/src/**', 'rules/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        missingOnHermes('MemberExpression[property.name="formatToParts"]', 'formatToParts'),
        missingOnHermes('Property[key.name=/^(signDisplay|notation)$/]', 'this number option'),
        missingOnHermes(
          'MemberExpression[property.name=/^(PluralRules|RelativeTimeFormat|Segmenter|ListFormat|DisplayNames|toSorted)$/]',
          'this function',
        ),
      ],
    },
  },
  { files: ['**/*.test.js', '**/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
];
