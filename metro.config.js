const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { assertReleaseEnvironment, readBuildEnvironment } = require('./buildEnvironment');

const defaultConfig = getDefaultConfig(__dirname);
const releaseEnvironment = readBuildEnvironment('production');

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these values, so a cached transform must not outlive them.
  cacheVersion: JSON.stringify([readBuildEnvironment('development'), releaseEnvironment]),
  transformer: {
    // Metro calls this once for each bundle, so the check covers Xcode, Gradle and the command line alike.
    async getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) {
        assertReleaseEnvironment(releaseEnvironment);
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});
