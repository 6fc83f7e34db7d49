const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache is machine-wide and its entries contain absolute paths.
  // NativeWind's transformer leaves those paths out of the cache key, so a
  // second checkout would otherwise get the first one's entries.
  cacheVersion: __dirname,
});

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
