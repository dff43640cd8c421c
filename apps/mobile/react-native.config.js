// Sync uses iCloud on iOS and Google Drive on Android, so each library is linked on one platform.
module.exports = {
  dependencies: {
    'react-native-cloud-storage': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
};
