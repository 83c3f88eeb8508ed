const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A limit, not an allocation. 1,000,000 items of 250 bytes take 250 MB; the
// rest is for SQLite's overhead, longer labels and copies of damaged shards.
const DATABASE_SIZE_MB = 1024;

/** Raises AsyncStorage's limit on Android from its default of 6 MB. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB)
    );
    return gradleConfig;
  });
};
