module.exports = (api) => {
  api.cache(true);
  // Paper's plugin leaves the components that the app does not use out of a release.
  return { presets: ['babel-preset-expo'], env: { production: { plugins: ['react-native-paper/babel'] } } };
};
