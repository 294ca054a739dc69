const productionConfig = require('../app.config');

// Native clients are built from the root, so the fields that only a native build reads are left out.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = productionConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios: { bundleIdentifier: productionConfig.ios.bundleIdentifier },
  android: { package: productionConfig.android.package },
  platforms: [...productionConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/logo.png' },
};
