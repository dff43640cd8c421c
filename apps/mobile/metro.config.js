const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const apiBaseUrl = process.env.API_BASE_URL ?? '';

function assertHttpsApiBaseUrl() {
  if (!apiBaseUrl.startsWith('https://') || !URL.canParse(apiBaseUrl)) {
    throw new Error(`A release bundle requires an https:// API_BASE_URL, got "${apiBaseUrl}".`);
  }
}

module.exports = mergeConfig(defaultConfig, {
  // npm hoists the workspace's packages to the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Babel inlines API_BASE_URL, and Metro's transform cache does not track the environment.
  cacheVersion: `API_BASE_URL=${apiBaseUrl}`,
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) assertHttpsApiBaseUrl();
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
