const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '..');
const defaultConfig = getDefaultConfig(projectRoot);

/** The preview's only mapping is the renderer. Services come from dev/index.js. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(defaultConfig, {
  projectRoot,
  watchFolders: [projectRoot],
  resolver: {
    platforms: ['web'],
    assetExts: [...defaultConfig.resolver.assetExts, 'wasm'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    unstable_conditionsByPlatform: {web: ['browser']},
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    babelTransformerPath: require.resolve('./babelTransformer'),
  },
  reporter: {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
});
