const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const TYPESCRIPT_EXTENSIONS = ['.ts', '.tsx'];

/** A layer imports only its own layer and later ones. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'stores', 'context', 'theme', 'localization'],
  ['services'],
  ['db'],
  ['domain'],
  ['utils'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  // Navigators import screens, and screens and other UI import the route types.
  from: toSourcePaths([...LAYERS.slice(0, index + 1).flat(), ...(index > 0 ? ['navigation'] : [])]),
  message: 'Imports run one way: screens → shared UI → services → db → domain → utils.',
}));

const releaseZone = {
  target: ['./index.ts', './App.tsx', './src', './scripts'],
  from: ['./dev', './__tests__', './bench', './server'],
  message: 'The release must work without development code.',
};

const environmentSelectors = [
  "Identifier[name='__DEV__']",
  "BinaryExpression:has(MemberExpression[property.name='OS']) > Literal[value='web']",
  "SwitchStatement[discriminant.property.name='OS'] > SwitchCase > Literal[value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
].map((selector) => ({ selector, message: 'Pass a stand-in from dev/ instead of branching.' }));

const COLOR_PATTERN = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;
const colorSelectors = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  "Property[key.name=/color$/i] > Literal.value[value!='transparent'][value=/^(white|black|red|green|blue|gr[ae]y|orange|yellow)$/]",
].map((selector) => ({ selector, message: 'Use a colour token from src/theme.' }));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '{,dev/}{android,ios}',
    'test-results',
    'src/db/migrations',
    '**/*.generated.*',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Libraries are typed by augmenting their namespaces and interfaces.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // These rules parse node_modules, which is slow, to find what the compiler already reports.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: TYPESCRIPT_EXTENSIONS } },
    },
  },
  {
    files: [...APP_FILES, '{dev,scripts,bench}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      // `async` without `await` is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      // Services are objects of closures, so their methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: APP_FILES,
    rules: { 'no-restricted-syntax': ['error', ...environmentSelectors, ...colorSelectors] },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...environmentSelectors] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?(react|expo)|@rneui|@tanstack|drizzle-orm|zustand)',
              message: 'The domain is pure: it imports no React, Expo or database code.',
            },
          ],
        },
      ],
    },
  },
]);
