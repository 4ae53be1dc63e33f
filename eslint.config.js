const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'test/**'];

/** Which folders each folder may import, besides itself. */
const MAY_IMPORT = {
  core: [],
  server: ['core'],
  constants: [],
  services: ['core'],
  stores: ['services', 'core'],
  hooks: ['stores', 'services', 'core'],
  components: ['hooks', 'stores', 'core', 'constants'],
  app: ['components', 'hooks', 'stores', 'services', 'core', 'constants'],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: Object.keys(MAY_IMPORT).filter((other) => other !== folder && !allowed.includes(other)),
  message: `${folder}/ may import: ${allowed.join(', ') || 'no other folder'}.`,
}));

/** Each of the server's folders may import only those before it, so they form no ring. */
const SERVER_LAYERS = [
  'database',
  'http',
  'live',
  'accounts',
  'players',
  'stats',
  'matches',
  'clubs',
  'announcements',
  'night',
  'records',
  'groups',
  'imports',
  'screens',
  'backup',
  'demo',
  'cli',
].map((folder) => `server/src/${folder}`);

const serverZones = SERVER_LAYERS.slice(0, -1).map((folder, index) => ({
  target: folder,
  from: SERVER_LAYERS.slice(index + 1),
  message: 'That folder builds on this one. Reach it through server/src/reactions.ts.',
}));

/** TypeScript accepts these, and Hermes or the oldest supported browsers would crash on them. */
const NOT_ON_PHONES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'with', 'withResolvers', 'canParse'].map(
    (property) => ({ property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((missing) => ({ ...missing, message: 'The phone app cannot rely on this.' }));

const banImports = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

module.exports = defineConfig([
  globalIgnores([
    'dist',
    '.expo',
    'data',
    'demo-data',
    'test-results',
    'playwright-report',
    'ios',
    'android',
  ]),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // TypeScript checks these, and they would parse every dependency to do it again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  { files: ['server/**/*.js'], languageOptions: { globals: { Buffer: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...zones, ...serverZones] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['{app,components,hooks,services,stores}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...NOT_ON_PHONES] },
  },
  {
    files: ['{app,components,core,hooks,services,stores}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: 'Chrome 97 lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^(date-fns|@expo.vector-icons)$/]',
          message:
            'The app would bundle the whole package. Import one file, such as date-fns/format.',
        },
        {
          selector: 'Literal[regex.pattern=/\\(\\?<[=!]/]',
          message: 'Safari before 16.4 cannot load a script with a lookbehind.',
        },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...banImports('^(?!\\.|zod$|date-fns)', 'core/ is pure: it imports only zod and date-fns.'),
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES,
        {
          object: 'Date',
          property: 'now',
          message: 'core/ has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: [...TESTS, 'components/ui/Pressable.tsx', 'components/scoreboard/touch/*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity'],
          message: "The Pressable in '@/components/ui' ignores the rest of a double tap.",
        },
      ],
    },
  },
  {
    files: ['services/**/*.ts'],
    ignores: TESTS,
    rules: banImports('^react$', 'services/ has no React: write a hook.'),
  },
  {
    // Playwright names a fixture's callback `use`, which is no React hook.
    files: ['e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
