const fs = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['*.test.*', '*.spec.*', '**/__tests__/**'];

const featureNames = fs
  .readdirSync(path.join(__dirname, 'src'), { recursive: true })
  .map(entry => entry.split(path.sep))
  .filter(segments => segments.length === 2 && segments[0] === 'features')
  .map(segments => segments[1]);

const IMPORT_ZONES = [
  {
    target: './src',
    from: ['./dev', './e2e', './scripts'],
    message: 'src/ must not import development tooling.',
  },
  {
    target: './src/shared',
    from: ['./src/app', './src/features'],
    message: 'Imports go app -> features -> shared.',
  },
  {
    target: './src/features',
    from: './src/app',
    message: 'Imports go app -> features -> shared.',
  },
  ...featureNames.map(name => ({
    target: featureNames
      .filter(otherName => otherName !== name)
      .map(otherName => `./src/features/${otherName}`),
    from: `./src/features/${name}`,
    except: ['./index.ts'],
    message: `Import the feature "${name}" through its index.ts.`,
  })),
];

const NATIVE_ADAPTER_IMPORTS = {
  group: [
    '**/device/native',
    './native',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-encrypted-storage',
    'react-native-haptic-feedback',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Use DeviceServices. Only index.js imports the native adapters.',
};

const HERMES_MESSAGE = 'React Native on Hermes does not provide this API.';

const UNAVAILABLE_GLOBALS = [
  'Buffer',
  'Iterator',
  'ReadableStream',
  'TextDecoder',
  'TransformStream',
  'WritableStream',
  'crypto',
  'document',
  'localStorage',
  'process',
  'structuredClone',
  'window',
].map(name => ({ name, message: HERMES_MESSAGE }));

const UNAVAILABLE_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const PLATFORM_SYNTAX = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
    message: HERMES_MESSAGE,
  },
  {
    // Iterator helpers, as in `map.values().filter(...)`.
    selector:
      'MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!="next"]',
    message: `${HERMES_MESSAGE} Spread the iterator into an array first.`,
  },
  {
    selector:
      'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'The app has no web branches. Use DeviceServices.',
  },
];

const COLOR_LITERAL_SYNTAX = [
  'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/]',
  ':matches(Property[key.name=/olor$/], JSXAttribute[name.name=/(olor|^fill|^stroke)$/]) > Literal[value=/^(black|blue|gr[ae]y|green|orange|red|white|yellow)$/]',
].map(selector => ({ selector, message: 'Take colours from the theme.' }));

const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/(description|hint|label|message|placeholder|title)$/i][name.name!="enterKeyHint"]';
const TEXT_CONTAINER = `:matches(JSXElement, JSXFragment, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
// Punctuation, digits and symbols need no translation.
const WORD_LITERAL = `Literal[raw=/^['"]/][value=/[a-z]/i]`;

const LITERAL_TEXT_SYNTAX = [
  'JSXText[value=/[a-z]/i]',
  `${TEXT_ATTRIBUTE} > ${WORD_LITERAL}`,
  `${TEXT_CONTAINER} > ${WORD_LITERAL}`,
  `${TEXT_CONTAINER} > :matches(ConditionalExpression, LogicalExpression) > ${WORD_LITERAL}`,
  `${TEXT_CONTAINER} > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/i]`,
].map(selector => ({
  selector,
  message: 'Take text for users from the i18next catalogue.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/build',
    '/coverage',
    '/ios',
    '/playwright-report',
    '/server',
    '/src/shared/api/generated',
    '/test-results',
    '/vendor',
    'dist',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'eslint-comments/no-use': 'error',
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.js', '*.mjs', '*.mts'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest' },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: IMPORT_ZONES.filter(zone => zone.target.length > 0),
          },
        ],
        'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
        'no-restricted-imports': [
          'error',
          { patterns: [NATIVE_ADAPTER_IMPORTS] },
        ],
        'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES],
        'no-restricted-syntax': [
          'error',
          ...PLATFORM_SYNTAX,
          ...COLOR_LITERAL_SYNTAX,
          ...LITERAL_TEXT_SYNTAX,
        ],
      },
    },
    {
      files: ['src/shared/theme/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-syntax': ['error', ...PLATFORM_SYNTAX] },
    },
    {
      files: ['src/shared/device/native/**/*.{ts,tsx}'],
      rules: { 'no-restricted-imports': 'off' },
    },
  ],
};
