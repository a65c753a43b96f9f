const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * AsyncStorage caps its Android database at 6 MB by default. 50,000 entries with every text field
 * full of 4-byte characters take about 450 MB. The cap reserves no space.
 */
const DATABASE_SIZE_MB = 1024;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
