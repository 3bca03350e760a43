module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    production: {
      // Rewrites Paper's imports so that the release bundle holds only the components in use.
      plugins: ['react-native-paper/babel'],
    },
  },
};
