const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', '**/.expo/', 'src/locales/*/messages.ts']),
  expo,
  {
    // The compiler already checks these, and the import plugin's versions parse all of node_modules.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  {
    files: ['phone/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'expo-iap',
          importNames: ['kitApi', 'useIAP', 'verifyPurchase', 'verifyPurchaseWithProvider'],
          message: 'These can send a purchase over the network, and nothing may leave the phone.',
        },
      ],
    },
  },
  {
    files: ['**/*.js', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
