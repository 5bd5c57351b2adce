const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { copyTileset } = require('./copyTileset');

/**
 * Returns the Metro configuration of an Expo project that renders the app.
 *
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  copyTileset();
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('mbtiles');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.ts'),
    // NativeWind's default on phones is 14.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
