const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's limit on Android, which is 6 MB unless this Gradle property is set. */
module.exports = function withAsyncStorageSize(config, { sizeInMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeInMb),
    );
    return gradleConfig;
  });
};
