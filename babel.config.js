// Jest evaluates a module on its first use, as the phone does (see metro.config.js), and so transforms fewer.
const JEST_OVERRIDE = {
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
  // The modules that tests import register hooks, which Jest accepts only before the first test.
  exclude: './test',
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [JEST_OVERRIDE] : [],
});
