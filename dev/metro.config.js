const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

const config = getDefaultConfig(module.path);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.watchFolders = [path.dirname(module.path)];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
