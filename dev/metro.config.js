const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this folder, and fast refresh sees only what is watched.
config.watchFolders = [resolve(__dirname, '..')];
// Leave out what a release does, so that the browser tests would show it if the app needed any of it.
config.resolver.resolveRequest = require('../metro.config').resolver.resolveRequest;
// SQLite in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
