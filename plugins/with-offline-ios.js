const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Removes the network capabilities that other plugins add. List it first: the first mod runs last. */
module.exports = function withOfflineIos(config, { isDevelopmentBuild }) {
  // expo-notifications adds the push entitlement, which local notifications do not need.
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  if (isDevelopmentBuild) return configWithoutPush;

  // expo-dev-client adds these to find Metro.
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    delete modConfig.modResults.NSBonjourServices;
    return modConfig;
  });
};
