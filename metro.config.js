const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Build output changes constantly and holds no module of the app.
    blockList: [/[\\/]server[\\/]target[\\/]/, /[\\/]\.output[\\/]/],
  },
});
