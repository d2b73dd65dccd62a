const { withEntitlementsPlist } = require('expo/config-plugins');

/** Apple's module asks for its entitlement whenever it is installed, and a free developer team cannot sign with that. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    if (!config.ios.usesAppleSignIn) delete entitlements.modResults['com.apple.developer.applesignin'];
    return entitlements;
  });
