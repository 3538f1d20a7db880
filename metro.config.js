const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'woff2', 'min.mjs');

module.exports = withNativeWind(config, { input: './config/global.css', inlineRem: 16 });
