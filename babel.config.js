module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Jest evaluates a module on its first use, as the phone does (see metro.config.js), and so transforms fewer.
      env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
      // The modules that tests import register hooks, which Jest accepts only before the first test.
      exclude: './test',
    },
  ],
};
