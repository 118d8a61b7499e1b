const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's async storage refuses writes beyond 6 MB by default, and drafts and cashout attempts live there. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: '64' }];
    return mod;
  });
