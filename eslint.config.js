const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const reactNativeA11y = require('eslint-plugin-react-native-a11y');
const typescript = require('typescript-eslint');

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'e2e/**'];

/** Imports point one way: app → features → sync → api, with device and ui as leaves. */
const FORBIDDEN_LAYERS = {
  app: [],
  features: ['app'],
  sync: ['app', 'features', 'ui'],
  api: ['app', 'features', 'sync', 'ui', 'device'],
  device: ['app', 'features', 'sync', 'api', 'ui'],
  ui: ['app', 'features', 'sync', 'api', 'device'],
};

const RESTRICTED_MODULES = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
];

const RESTRICTED_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
  allowTypeImports: true,
  message: 'Use the themed, labelled primitive from src/ui.',
};

function restrictImports(layer, forbiddenLayers) {
  const paths = layer === 'ui' ? RESTRICTED_MODULES : [...RESTRICTED_MODULES, RESTRICTED_PRIMITIVES];
  const patterns = [
    {
      regex: `^(\\.\\./)+(${[...forbiddenLayers, 'test', 'dev'].join('|')})/`,
      message: `${layer} must not import this layer.`,
    },
    { regex: '/device/expo/', message: 'Only an entry point imports the Expo adapters. Call useDevice.' },
  ];
  return {
    files: [`${SOURCE}/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/*.gen.ts', '**/dist/', '**/.expo/', 'apps/mobile/{android,ios}/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    // TypeScript checks these, and the import plugin is slow at it.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { rules: { 'react/no-unescaped-entities': 'off' } },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { 'react-native': reactNative, 'react-native-a11y': reactNativeA11y },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    // Only src/ui may use React Native's own controls. Its Touchable gives every other control a role.
    files: [`${SOURCE}/ui/{Touchable,TextField,SearchField}.tsx`],
    rules: { 'react-native-a11y/has-valid-accessibility-descriptors': 'error' },
  },
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => restrictImports(layer, forbiddenLayers)),
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
