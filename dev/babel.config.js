module.exports = {
  overrides: [
    {
      // The chart imports this package, whose `./common` calls `requireNativeComponent` on import.
      // The browser has no such function, and the app draws no gradient, so the import is deferred.
      test: /node_modules[\\/]react-native-linear-gradient[\\/]/,
      presets: [
        [
          'module:@react-native/babel-preset',
          {lazyImportExportTransform: specifier => specifier === './common'},
        ],
      ],
    },
  ],
};
