import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes what two libraries add unconditionally: expo-notifications' remote push entitlement and
 * expo-task-manager's background fetch mode. Mods run in reverse order, so list this plugin first.
 */
const withoutUnusedIosCapabilities: ConfigPlugin = (config) => {
  const configWithoutRemotePush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutRemotePush, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};

export default withoutUnusedIosCapabilities;
