const { withInfoPlist } = require("expo/config-plugins");

/** Removes the iOS background mode that expo-task-manager adds. App Review rejects unused modes. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return plistConfig;
  });
};
