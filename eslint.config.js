const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');

/** What each layer may import of the others. */
const LAYERS = {
  books: [],
  i18n: ['books'],
  platform: ['books'],
  files: ['books', 'i18n'],
  ui: ['books', 'i18n', 'platform'],
  store: ['books', 'i18n', 'files', 'platform'],
  presets: ['books', 'i18n', 'ui', 'store'],
  hooks: ['books', 'i18n', 'platform', 'files', 'ui', 'store', 'presets'],
  widgets: ['books', 'i18n', 'platform', 'files', 'ui', 'store', 'presets', 'hooks'],
  features: ['books', 'i18n', 'platform', 'files', 'ui', 'store', 'presets', 'hooks', 'widgets'],
};
const ALL_LAYERS = [...Object.keys(LAYERS), 'shell'];

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `src/${layer}`,
    from: ALL_LAYERS.filter((other) => other !== layer && !allowed.includes(other)).map(
      (other) => `src/${other}`,
    ),
  })),
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
  })),
];

const NOT_ON_PHONES = [
  ...['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['toSorted', 'formatToParts', 'groupBy', 'subtle', 'localeCompare'].map((property) =>
    property === 'groupBy' ? { object: 'Object', property } : { property },
  ),
].map((rule) => ({ ...rule, message: 'Hermes lacks this, or is very slow at it.' }));

const HEAVY_OR_MUTE = [
  { name: 'lucide', allowTypeImports: true, message: 'Import each icon by itself, as @icons/house.' },
  { name: 'react', importNames: ['memo', 'useMemo', 'useCallback'], message: 'React Compiler does this.' },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Alert does nothing in a browser: use ui/overlays.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.cache', '.expo', 'android', 'ios', 'test-results', '**/node_modules'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-unresolved': [
        'error',
        { ignore: ['^@test/', ...Object.keys(require('./bench/package.json').dependencies)] },
      ],
    },
  },
  // These three parse every package that is imported; the type checker and the tests find what they would.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  // A Jest mock's factory cannot use an import.
  { files: ['test/phoneSetup.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright's fixtures call their argument `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: HEAVY_OR_MUTE }],
      'no-restricted-properties': ['error', ...NOT_ON_PHONES],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  // A browser's twin of a module never runs on Hermes.
  { files: ['src/platform/**/*.web.{ts,tsx}'], rules: { 'no-restricted-properties': 'off' } },
  {
    files: ['src/store/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: HEAVY_OR_MUTE,
          patterns: [
            {
              group: ['**/i18n/*'],
              allowTypeImports: true,
              message: 'The store is given its words: import only their type.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{presets,hooks,widgets,features,shell}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: HEAVY_OR_MUTE,
          patterns: [
            {
              group: ['drizzle-orm', 'drizzle-orm/*', '@/store/database/schema', '@/store/database/sql'],
              message: 'SQL belongs in the store.',
            },
          ],
        },
      ],
    },
  },
]);
