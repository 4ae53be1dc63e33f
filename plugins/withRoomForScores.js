const { AndroidConfig } = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB unless told, and games played signed out are kept for good. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '64' }],
  'withRoomForScores',
);
