const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration of the Expo workspace in `projectRoot`. Every entry shares it. */
const createMetroConfig = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });

module.exports = { createMetroConfig };
