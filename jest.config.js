const preset = require('@react-native/jest-preset');

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@op-engineering',
  'gifted-charts-core',
  'make-plural',
  'quran-meta',
  'standard-navigation',
];

const sharedConfig = {
  moduleNameMapper: {
    // quran-meta exports this path for `import` only, and Jest resolves with `require`.
    '^quran-meta/hafs$': '<rootDir>/node_modules/quran-meta/dist/hafs.js',
  },
  setupFiles: ['<rootDir>/test/support/removeUnsupportedIntl.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
};

const coreProject = {
  ...sharedConfig,
  displayName: 'core',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/(logic|data|localization|styles)/**/*.test.js'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    setupFiles: [
      ...sharedConfig.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/setUpScreens.js',
    ],
    testMatch: [
      `<rootDir>/test/(acceptance|screens|services|${platform})/**/*.test.js`,
    ],
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
  };
}

module.exports = {
  projects: [
    coreProject,
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
  testTimeout: 60000,
};
