module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: [require.resolve('./babel/adaptPdfjs.js')],
    // Rewrites Paper's imports so that only the components in use are bundled.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
