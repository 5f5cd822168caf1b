const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo reads the entry only from package.json, so dev/ is a second project root over the same sources.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
