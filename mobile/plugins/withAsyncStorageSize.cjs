const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

/** Android limits AsyncStorage to 6 MB by default, which a few dozen surveys fill. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: [...modConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
};
