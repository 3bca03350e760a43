const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  // No class is called without `new`, so Babel can leave out its check in every constructor.
  assumptions: {noClassCalls: true},
  presets: [
    // With the runtime's version, Babel imports its helpers instead of copying them into each module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
  ],
  env: {
    production: {
      // Rewrites Paper's imports so that the release bundle holds only the components in use.
      plugins: ['react-native-paper/babel'],
    },
  },
};
