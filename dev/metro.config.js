const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this folder, and fast refresh sees only what is watched.
config.watchFolders = [resolve(__dirname, '..')];
// SQLite in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
