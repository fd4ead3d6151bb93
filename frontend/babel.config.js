module.exports = {
  // In a browser, a module runs when it is first used rather than at launch.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  env: {
    // Bundles only the parts of Paper that are used.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest cannot run import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
