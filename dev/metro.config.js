const { getDefaultConfig } = require('expo/metro-config');
const shipped = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = shipped.resolver.assetExts;
config.transformer.getTransformOptions = shipped.transformer.getTransformOptions;
config.watchFolders = [shipped.projectRoot];
// The server and Chromium write here all the time.
config.resolver.blockList = [config.resolver.blockList, /[\\/]dev[\\/]\.data([\\/]|$)/].flat();

module.exports = config;
