const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

// async-storage on Android stops at 6 MB, and 5,000 treatments with their cards take about 15.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '256' },
    ];
    return gradle;
  });
