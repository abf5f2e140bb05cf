const { withEntitlementsPlist } = require('expo/config-plugins');

/** Alerts are local, so the push entitlement that expo-notifications adds is not wanted. Listed first, it runs last. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
