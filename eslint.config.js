const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const shared = ['utils', 'locales', 'domain'];

/** What each folder may import. Only dev/ and test/ may import anything. */
const layers = {
  app: ['components', 'hooks', 'contexts', 'constants', ...shared],
  components: ['hooks', 'contexts', 'constants', ...shared],
  hooks: ['contexts', 'services', ...shared],
  contexts: ['services', ...shared],
  services: shared,
  constants: shared,
  server: shared,
  utils: shared,
  locales: shared,
  domain: [],
};
const folders = Object.keys(layers);

const zones = [
  ...folders.map((folder) => ({
    target: folder,
    from: [...folders, 'dev', 'test'].filter((other) => other !== folder && !layers[folder].includes(other)),
  })),
  { target: ['App.tsx', 'index.ts'], from: ['dev', 'test', 'server'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'test-results/', 'ios/', 'android/'] },
  expo,
  { settings: { 'import/resolver': { typescript: { project: 'test/tsconfig.json' } } } },
  {
    files: ['**/*.{ts,tsx}'],
    // The compiler checks these, and far sooner.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [`{${folders}}/**/*.{ts,tsx}`, 'App.tsx', 'index.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { name: 'axios', message: 'Use the client in services/api.' }],
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['services/api/client.ts'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['dev/index.ts', 'test/phone/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright reads a fixture's needs from its first parameter's pattern, even an empty one.
  { files: ['test/browser/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
