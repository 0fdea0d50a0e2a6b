import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/**
 * Removes `aps-environment`, which the expo-notifications plugin always adds and local notifications do not need.
 * Mods run in reverse order, so this plugin must precede expo-notifications in `plugins`.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

export default withoutPushEntitlement;
