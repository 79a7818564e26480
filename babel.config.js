module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites imports of Paper's index, so that unused components stay out of the bundle.
    plugins: ['react-native-paper/babel'],
  };
};
