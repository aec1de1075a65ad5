import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Removes the entitlement that expo-notifications and expo-widgets add. List it before both. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
