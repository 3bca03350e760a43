const NATIVE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-device-info',
  'react-native-localize',
  'react-native-share',
].map(name => ({
  name,
  message: 'Only services/ imports native-only packages.',
}));

const REACT_PACKAGES = {
  group: [
    'react',
    'react-native',
    'react-native-*',
    '@react-native*/*',
    '!react-native-uuid',
  ],
  message: 'This layer runs without React and React Native.',
};

// Each layer, lowest first. A layer imports only from the layers before it.
const LAYERS = [
  'logic',
  'styles',
  'localization',
  'data',
  'contexts',
  'hooks',
  'components',
  'screens',
  'navigation',
];
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'test'];

const TEXT_PROPS =
  '/^(accessibilityHint|accessibilityLabel|aria-label|caption|description|label|message|placeholder|subtitle|text|title|.+Label)$/';
const PHYSICAL_STYLE_KEYS =
  '/^(left|right|(margin|padding|border)(Left|Right).*)$/';

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2021: true},
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'output/', '!.*.js'],
  rules: {
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...LAYERS.map((layer, index) => ({
            target: layer,
            from: [
              ...LAYERS.slice(index + 1),
              'services',
              ...DEVELOPMENT_DIRECTORIES,
            ],
          })),
          {
            target: ['App.js', 'index.js', 'services'],
            from: DEVELOPMENT_DIRECTORIES,
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['App.js', ...LAYERS.map(layer => `${layer}/**`)],
      rules: {
        'no-restricted-imports': ['error', {paths: NATIVE_ONLY_PACKAGES}],
        'react/jsx-no-literals': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal, JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer > Literal, JSXElement > JSXExpressionContainer > Literal[value=/\\S/]`,
            message: 'User text comes from the localization catalogs.',
          },
          {
            selector: `CallExpression[callee.object.name='StyleSheet'] Property[key.name=${PHYSICAL_STYLE_KEYS}]`,
            message: 'Use start and end, which mirror in right-to-left layout.',
          },
        ],
      },
    },
    {
      files: ['logic/**', 'localization/**', 'data/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: NATIVE_ONLY_PACKAGES, patterns: [REACT_PACKAGES]},
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', 'test/**'],
      env: {browser: true, jest: true, node: true},
    },
  ],
};
