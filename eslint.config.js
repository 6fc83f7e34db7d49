const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const importRules = require('./lint/importRules');
const phoneRules = require('./lint/phoneRules');

const TEST_FILES = ['**/*.test.{js,ts,tsx}', '**/*.spec.ts'];

module.exports = defineConfig(
  globalIgnores(['android', 'ios', '**/build', '**/dist', 'src/generated']),
  js.configs.recommended,
  {rules: {eqeqeq: 'error', 'no-nested-ternary': 'error'}},
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {
    files: ['index.js', '**/*.{ts,tsx}'],
    extends: [typescript.configs.strict, reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        {allow: ['nativewind/preset']},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [importRules, phoneRules],
    languageOptions: {
      parserOptions: {projectService: true, tsconfigRootDir: __dirname},
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {files: TEST_FILES, languageOptions: {globals: globals.jest}},
);
