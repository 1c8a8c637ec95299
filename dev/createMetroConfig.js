const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro configuration of the dev entry in `entryDirectory`. */
function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  // Expo watches only the workspaces, so it would miss every edit to src/.
  config.watchFolders = [path.resolve(__dirname, "..")];
  return config;
}

module.exports = { createMetroConfig };
