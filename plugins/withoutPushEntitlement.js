const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the remote push entitlement, which local notifications do not need and a free Apple
 * account cannot sign. List this plugin before it: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
