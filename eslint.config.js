const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each may import only those after it. */
const DATA_LAYERS = [
  'device',
  'exports',
  'drawings',
  'locales',
  'saved',
  'designer',
  'forms',
  'measuring',
  'solving',
  'search',
  'tolerance',
  'circuits',
  'traces',
  'results',
  'warnings',
  'timer',
  'parts',
  'values',
];

const zones = [
  { target: './src/types', from: ['./src/data', './src/components'] },
  { target: './src/data', from: './src/components' },
  { target: './src/components/controls', from: './src/components', except: ['./controls'] },
  { target: './src/components/!(designer|screens)/**', from: './src/components/designer' },
  { target: './src/components/screens/!(Designer).tsx', from: './src/components/designer' },
  ...DATA_LAYERS.slice(1).map((layer, index) => ({
    target: `./src/data/${layer}`,
    from: DATA_LAYERS.slice(0, index + 1).map((above) => `./src/data/${above}`),
  })),
];

/** `locales` only words finished results. Beyond types, it may import just these tables and conversions. */
const FOR_LOCALES = {
  'circuits/table': ['CIRCUIT_IDS'],
  'circuits/wiring': ['PIN_NAMES', 'wiringOf'],
  'parts/capacitors': ['dielectricOf'],
  'parts/chips': ['CHIPS'],
  'parts/timingParts': ['fittedParts', 'isPart', 'quantityOf', 'refOf'],
  'results/figures': ['FIGURE_QUANTITIES', 'figureNames'],
  'timer/target': ['inTermsOf'],
  'timer/times': [
    'cycleTime',
    'dutyPct',
    'figureIn',
    'isSlow',
    'leadOf',
    'mainQuantity',
    'timesOf',
    'timingOf',
    'usualTerms',
  ],
};
const CALCULATING = DATA_LAYERS.slice(DATA_LAYERS.indexOf('measuring'), DATA_LAYERS.indexOf('values'));
const onlyWords = {
  allowTypeImports: true,
  message: 'Work it out in its own layer, and pass the result in.',
};

// Node and Chromium have these, so no test would notice them.
const NOT_IN_HERMES = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'NumberFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', '.expo/'] },
  expo,
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': ['error', 'Buffer', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/data/**', 'src/types/**'],
    ignores: ['src/data/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo*'] },
      ],
    },
  },
  {
    files: ['src/data/locales/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: Object.entries(FOR_LOCALES).map(([file, allowImportNames]) => ({
            name: `../${file}`,
            allowImportNames,
            ...onlyWords,
          })),
          patterns: [
            {
              group: [
                ...CALCULATING.map((layer) => `../${layer}/*`),
                ...Object.keys(FOR_LOCALES).map((file) => `!../${file}`),
              ],
              ...onlyWords,
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['tests/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(skip|only|todo|fixme)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
]);
