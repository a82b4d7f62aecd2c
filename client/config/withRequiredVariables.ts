import type { ConfigPlugin } from 'expo/config-plugins';

const REQUIRED_VARIABLE_NAMES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_MAPBOX_TOKEN',
  'GOOGLE_MAPS_ANDROID_API_KEY',
];

/**
 * Fails `expo export`, `expo prebuild` and native builds. As a plugin, it spares tools that only read the config.
 */
const withRequiredVariables: ConfigPlugin = (config) => {
  const missingNames = REQUIRED_VARIABLE_NAMES.filter((name) => !process.env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`A release build requires the environment variables ${missingNames.join(', ')}`);
  }
  // Release builds on both platforms block cleartext traffic.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${apiUrl}`);
  }
  return config;
};

export default withRequiredVariables;
