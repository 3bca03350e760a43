const baseTransformer = require('@react-native/metro-babel-transformer');

const extendsBabelConfigPath = require.resolve('./babel.config');

/** React Native's transformer, with the preview's Babel configuration added to the app's. */
module.exports = {
  ...baseTransformer,
  transform: input =>
    baseTransformer.transform({
      ...input,
      options: {...input.options, extendsBabelConfigPath},
    }),
};
