module.exports = {
  dependencies: {
    // ML Kit reports usage to Google, and iOS cannot deny an app the network.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
