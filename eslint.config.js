const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const HERMES_MESSAGE = 'Hermes on iOS lacks this API.';
const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'navigator', 'location', 'Worker'];
const MISSING_GLOBALS = ['crypto', 'Buffer', 'process'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Faults that the preview and Jest both hide, and anything that would send data off the device. */
const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...BROWSER_GLOBALS.map((name) => ({
      name,
      message: 'The app runs on a phone. Use a service.',
    })),
    ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
    ...NETWORK_GLOBALS.map((name) => ({ name, message: 'Nothing leaves the device except sync.' })),
  ],
  'no-restricted-properties': [
    'error',
    ...['RelativeTimeFormat', 'DisplayNames', 'PluralRules', 'ListFormat', 'Segmenter'].map(
      (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
    ),
    ...['formatToParts', 'formatRange', 'toSorted', 'isWellFormed'].map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    {
      object: 'Platform',
      property: 'OS',
      message: 'Pass a service instead of testing the platform.',
    },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: "Property[key.name='notation'][value.value='compact']", message: HERMES_MESSAGE },
    {
      selector:
        'Identifier[name=/^(getExpoPushTokenAsync|setAutoServerRegistrationEnabledAsync)$/]',
      message: "This call contacts Expo's servers.",
    },
    {
      selector: 'JSXOpeningElement > JSXIdentifier.name[name=/^[a-z]/]',
      message: 'A phone has no DOM elements.',
    },
    {
      selector:
        "JSXExpressionContainer > LogicalExpression[operator='&&'] > .left:matches(Identifier[name=/[cC]ount$/], MemberExpression[property.name=/^(length|size)$|[cC]ount$/])",
      message:
        'A count of 0 renders as text outside Text, which throws on a phone. Compare it with 0.',
    },
    {
      selector:
        'JSXOpeningElement[name.name=/^(FlashList|ScrollView)$/]:not(:has(> JSXAttribute[name.name=/^(horizontal|contentInsetAdjustmentBehavior)$/]))',
      message: 'Set contentInsetAdjustmentBehavior, or the content starts under a translucent bar.',
    },
  ],
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME. The barrel adds 2.6 MB.',
        },
        { name: 'rxdb/plugins/dev-mode', message: 'It loads a tracking iframe in a browser.' },
      ],
      patterns: [{ group: ['node:*'], message: 'A phone has no Node.js API.' }],
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'dev/public/vendor', 'ios', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      // tsc and dependency-cruiser check imports, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['index.ts', 'src/**/*.{ts,tsx}'], ignores: ['**/*.test.*'], rules: PHONE_RULES },
  {
    files: ['**/*.test.*', '**/*.spec.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(skip|only|todo|fixme)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
