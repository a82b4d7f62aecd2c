import { createRunOncePlugin } from 'expo/config-plugins';

// Prebuild applies expo-dev-client's plugin whenever the package resolves, even though only another workspace
// links it. Recording the plugin as applied keeps its URL scheme and local network permission out of a release.
export default createRunOncePlugin((config) => config, 'expo-dev-client');
