module.exports = (api) => ({
  // In a browser, a module runs when it is first used rather than at launch.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Bundles only the parts of Paper that are used.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
