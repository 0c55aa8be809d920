module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: [require.resolve('./babel/adaptPdfjs.js')],
    env: {
      // Rewrites Paper's imports so that only the components in use are bundled.
      production: { plugins: ['react-native-paper/babel'] },
      // Jest runs CommonJS, which has no `import()`.
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
