const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
// A module is evaluated on the first use of one of its exports. Import it without a binding for its side effects.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
